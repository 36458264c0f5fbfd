import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

/** Expo's commands otherwise call its web services, which no build or check needs. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The environment for a program of the project: this process's, with the installed packages' commands on the PATH. */
export function environment(additions: Record<string, string | undefined> = {}): NodeJS.ProcessEnv {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  return { ...process.env, ...OFFLINE, ...additions, PATH };
}

/** Runs a program in the project, showing its output, and throws unless it succeeds. */
export function run(command: string, args: string[], options: SpawnSyncOptions = {}): string {
  const env = environment(options.env);
  const { status, error, stdout } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  if (status !== 0) throw error ?? new Error(`Failed: ${command} ${args.join(' ')}`);
  return String(stdout ?? '');
}

/** Every file at or under the path, sorted. None when the path does not exist. */
export function filesUnder(location: string): string[] {
  const stats = statSync(location, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [location] : [];
  return readdirSync(location)
    .sort()
    .flatMap((name) => filesUnder(path.join(location, name)));
}
