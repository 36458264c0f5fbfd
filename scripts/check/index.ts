import { STEPS, USUAL_STEPS } from './steps';

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no check called "${unknown}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

// A failure does not stop the later checks, so that one run shows all that is wrong.
const outcomes = (asked.length > 0 ? asked : USUAL_STEPS).map((name) => {
  console.log(`\n── ${name} ──`);
  const start = Date.now();
  let problem: string | null = null;
  try {
    STEPS[name]();
  } catch (error) {
    problem = (error as Error).message.slice(0, 160);
    process.exitCode = 1;
  }
  const seconds = Math.round((Date.now() - start) / 1000);
  return `${problem ? 'FAILED' : 'passed'}  ${name} (${seconds} s)${problem ? `: ${problem}` : ''}`;
});
console.log(`\n${outcomes.join('\n')}`);
