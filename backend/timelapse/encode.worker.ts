import { createRequire } from 'node:module';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';

import { MB } from '@/lib/domain/sizes';

import type { EncoderJob, EncoderResult } from './encoder';
import { pixelsOf } from './frames';
import type { Frames } from './upload';

// The package is a webpack bundle, whose exports an `import` finds in one place when built and another from source.
const h264: typeof import('h264-mp4-encoder') = createRequire(import.meta.url)('h264-mp4-encoder');

// Each frame's pixels take 6 MB outside the JavaScript heap. Left to itself, V8 lets 200 MB of them pile up.
setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');
const MAX_GARBAGE_BYTES = MB;

/**
 * Gives each frame's memory back as it is taken, so that the frames make way for the growing video. A block can only
 * shrink from its end, so it is turned back to front first, and each frame is turned round again as it comes off.
 */
function* drain({ block, ends }: Frames): Generator<[index: number, jpeg: Buffer]> {
  const total = ends.at(-1)!;
  new Uint8Array(block, 0, total).reverse();
  for (const [index, end] of ends.entries()) {
    const jpeg = Buffer.from(new Uint8Array(block, total - end, end - (ends[index - 1] ?? 0))).reverse();
    block.resize(total - end);
    yield [index, jpeg];
  }
}

/** The encoder's files exist in memory only. */
async function encode({ frames, format }: EncoderJob, stop: AbortSignal): Promise<EncoderResult> {
  const encoder = await h264.createH264MP4Encoder();
  Object.assign(encoder, format, { speed: 5 });
  encoder.initialize();
  let garbageBytes = 0;
  for (const [index, jpeg] of drain(frames)) {
    stop.throwIfAborted();
    const pixels = await pixelsOf(jpeg, format, frames.framings[index]);
    if (!pixels) return { damagedFrame: index };
    encoder.addFrameRgba(pixels);
    garbageBytes += jpeg.length + pixels.length;
    if (garbageBytes < MAX_GARBAGE_BYTES) continue;
    collectGarbage();
    garbageBytes = 0;
  }
  encoder.finalize();
  return { video: encoder.FS.readFile(encoder.outputFilename).buffer as ArrayBuffer };
}

const stopping = new AbortController();
parentPort!.once('message', () => stopping.abort());
void encode(workerData, stopping.signal).then((result) =>
  parentPort!.postMessage(result, 'video' in result ? [result.video] : []),
);
