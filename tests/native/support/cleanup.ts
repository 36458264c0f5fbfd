const cleanups = [];

/** Runs once, when the current test ends. The last one added runs first. */
export function afterThisTest(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
