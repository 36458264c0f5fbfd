import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { environment, ROOT } from '../project';
import { type Run, SIDE_BY_SIDE, STEPS, stepsFor } from './steps';

/** With `held`, a program's output is added to that list and not shown. */
function runner(held?: Buffer[]): Run {
  return async (command, args, settings) => {
    const stdio = held ? 'pipe' : 'inherit';
    const child = spawn(command, args, { cwd: ROOT, env: environment(settings), stdio: ['ignore', stdio, stdio] });
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text: Buffer) => held?.push(text));
    const [status] = await once(child, 'close');
    if (status !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
  };
}

const secondsSince = (start: number): string => `${Math.round((Date.now() - start) / 1000)} s`;

/** Answers the step's line in the summary. A failure stops no other step, so that one run shows all that is wrong. */
async function outcomeOf(name: string, run: Run): Promise<string> {
  const start = Date.now();
  try {
    await STEPS[name](run);
    return `passed  ${name} (${secondsSince(start)})`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED  ${name} (${secondsSince(start)}): ${(error as Error).message.slice(0, 160)}`;
  }
}

/** Shows the step's output in one piece at its end, since others are running beside it. */
async function heldOutcomeOf(name: string): Promise<string> {
  const held: Buffer[] = [];
  const outcome = await outcomeOf(name, runner(held));
  console.log(`\n── ${name} ──\n${Buffer.concat(held)}`);
  return outcome;
}

async function main(asked: string[]): Promise<void> {
  const [start, names] = [Date.now(), stepsFor(asked)];
  const together = names.filter((name) => SIDE_BY_SIDE.includes(name));
  if (together.length > 0) console.log(`Running ${together.join(', ')}`);
  const outcomes = await Promise.all(together.map(heldOutcomeOf));
  for (const name of names.filter((other) => !together.includes(other))) {
    console.log(`\n── ${name} ──`);
    outcomes.push(await outcomeOf(name, runner()));
  }
  console.log(`\n${outcomes.join('\n')}\n${secondsSince(start)} in all`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
