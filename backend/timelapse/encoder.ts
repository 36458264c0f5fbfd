import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

import type { Size } from '@/lib/domain/photos/limits';
import { KB, MB } from '@/lib/domain/sizes';

import { notAJpeg } from './frames';
import type { Frames } from './upload';

interface VideoFormat extends Size {
  frameRate: number;
  kbps: number;
}

/** The encoder holds the whole video in memory, in several copies at the end. */
const MAX_VIDEO_BYTES = 24 * MB;
const MIN_FRAME_BYTES = 16 * KB;

/** As many bytes as the photos themselves have, as far as memory allows. */
export function bitRateFor({ ends }: Frames, frameRate: number): number {
  const frameBytes = Math.max(MIN_FRAME_BYTES, Math.min(ends.at(-1)!, MAX_VIDEO_BYTES) / ends.length);
  return Math.ceil((frameBytes * 8 * frameRate) / 1000);
}

export interface EncoderJob {
  format: VideoFormat;
  frames: Frames;
}

export type EncoderResult = { video: ArrayBuffer } | { damagedFrame: number };

function startWorker(workerData: EncoderJob): Worker {
  const options = { workerData, transferList: [workerData.frames.block] };
  if (!import.meta.url.endsWith('.ts')) return new Worker(new URL('encode.worker.mjs', import.meta.url), options);
  // Run from source, a thread has to load tsx for itself.
  const source = JSON.stringify(fileURLToPath(new URL('encode.worker.ts', import.meta.url)));
  const script = `require('node:module').createRequire(${source})('tsx/cjs'); require(${source});`;
  return new Worker(script, { eval: true, execArgv: [], ...options });
}

/** Hands the frames to a thread of its own, which encodes them as H.264 and gives all its memory back as it ends. */
export async function encodeMp4(job: EncoderJob, signal: AbortSignal): Promise<Buffer> {
  signal.throwIfAborted();
  const worker = startWorker(job);
  // It stops itself between two frames, since ending a thread while sharp is at work can end the whole process.
  signal.addEventListener('abort', () => worker.postMessage('stop'));
  try {
    const [result] = (await once(worker, 'message')) as [EncoderResult];
    if ('damagedFrame' in result) throw notAJpeg(result.damagedFrame);
    return Buffer.from(result.video);
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    await worker.terminate();
  }
}
