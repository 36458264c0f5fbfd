import { workerData } from 'node:worker_threads';

import { startServer } from '../../backend/support/server';

const { port, answered } = workerData;
let now;
let starting;

port.on('message', async ({ at, method, args }) => {
  now = at;
  try {
    const server = await (starting ??= startServer({ now: () => now }));
    const [first, second, body, ...rest] = args;
    const result = await server[method](first, second, body instanceof Uint8Array ? Buffer.from(body) : body, ...rest);
    port.postMessage({ result });
  } catch (error) {
    port.postMessage({ error: error.stack });
  }
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
