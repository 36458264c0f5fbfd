import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';

import { environment, ROOT } from '../project';
import { ONLY_WHEN_NAMED, type Run, STEPS, stepsFor } from './steps';

let running = 0;
const programs = new EventEmitter();

/** Resolves once the programs that are still running would leave half of the cores idle. */
async function coresToSpare(): Promise<void> {
  do await once(programs, 'ended');
  while (running > availableParallelism() / 2);
}

/** With `held`, a program's output is added to that list, in one piece, and not shown. */
function runner(held?: Buffer[]): Run {
  return async (command, args, settings) => {
    const stdio = held ? 'pipe' : 'inherit';
    const child = spawn(command, args, { cwd: ROOT, env: environment(settings), stdio: ['ignore', stdio, stdio] });
    running += 1;
    // The native tests are one long process. With only an equal share of the cores, it would end last, alone.
    if (child.pid && command !== 'jest') setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    const output: Buffer[] = [];
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text: Buffer) => output.push(text));
    const [status] = await once(child, 'close');
    running -= 1;
    programs.emit('ended');
    held?.push(Buffer.concat(output));
    if (status !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
  };
}

const start = Date.now();
const elapsed = (): string => `${Math.round((Date.now() - start) / 1000)} s`;

/** Answers the step's line in the summary. A failure stops no other step, so that one run shows all that is wrong. */
async function outcomeOf(name: string, isAlone: boolean): Promise<string> {
  const held = isAlone ? undefined : [];
  try {
    await STEPS[name](runner(held));
    return `passed  ${name} (after ${elapsed()})`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED  ${name} (after ${elapsed()}): ${(error as Error).message.slice(0, 160)}`;
  } finally {
    if (held) console.log(`\n── ${name} ──\n${Buffer.concat(held)}`);
  }
}

/**
 * The usual steps start at once, so that no core idles while one of them waits. The browsers wait for cores to
 * spare, as their tests time out on a machine that is too busy. The steps that must be named follow in turn, since
 * `release` replaces the build that the browsers are served.
 */
async function main(asked: string[]): Promise<void> {
  const names = stepsFor(asked);
  console.log(`Running ${names.join(', ')}`);
  const together = names.filter((name) => !ONLY_WHEN_NAMED.includes(name));
  const begin = (name: string): Promise<string> => outcomeOf(name, together.length === 1);
  const started = together.filter((name) => name !== 'browser').map(begin);
  if (together.includes('browser')) {
    await Promise.race([coresToSpare(), Promise.all(started)]);
    started.push(begin('browser'));
  }
  const outcomes = await Promise.all(started);
  for (const name of names) if (!together.includes(name)) outcomes.push(await outcomeOf(name, true));
  console.log(`\n${outcomes.join('\n')}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
