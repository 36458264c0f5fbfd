import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

import type { Size } from '@/lib/domain/photos/size';

export interface VideoFormat extends Size {
  frameRate: number;
}

function startWorker(workerData: VideoFormat): Worker {
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL('encode.worker.mjs', import.meta.url), { workerData });
  // Run from source, a thread has to load tsx for itself.
  const source = JSON.stringify(fileURLToPath(new URL('encode.worker.ts', import.meta.url)));
  const script = `require('node:module').createRequire(${source})('tsx/cjs'); require(${source});`;
  return new Worker(script, { eval: true, execArgv: [], workerData });
}

/** Encodes RGBA frames as H.264 on a thread of its own, whose memory is given back when it ends or `stopped` rejects. */
export async function encodeMp4(
  frames: AsyncIterable<Uint8Array>,
  format: VideoFormat,
  stopped: Promise<never>,
): Promise<Buffer> {
  const worker = startWorker(format);
  const failed = new Promise<never>((_, reject) => worker.on('error', reject));
  // The thread can fail between two frames, when nothing is waiting on it.
  failed.catch(() => undefined);

  async function send(pixels: Uint8Array | null): Promise<Uint8Array> {
    worker.postMessage(pixels);
    const [reply] = await Promise.race([failed, stopped, once(worker, 'message')]);
    return reply;
  }

  try {
    for await (const pixels of frames) await send(pixels);
    const { buffer, byteOffset, byteLength } = await send(null);
    return Buffer.from(buffer, byteOffset, byteLength);
  } finally {
    await worker.terminate();
  }
}
