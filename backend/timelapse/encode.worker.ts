import { createRequire } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';

import type { VideoFormat } from './encoder';

// The package is a webpack bundle, whose exports an `import` finds in one place when built and another from source.
const h264: typeof import('h264-mp4-encoder') = createRequire(import.meta.url)('h264-mp4-encoder');

/** From 10, the finest, to 51. The library's default of 33 smears the edges of teeth. */
const QUANTISER = 24;

/** Answers each RGBA frame with null, and a null with the finished MP4. The encoder's files exist in memory only. */
async function serve(port: NonNullable<typeof parentPort>, format: VideoFormat): Promise<void> {
  const encoder = await h264.createH264MP4Encoder();
  Object.assign(encoder, format, { quantizationParameter: QUANTISER, speed: 5 });
  encoder.initialize();
  port.on('message', (pixels: Uint8Array | null) => {
    if (pixels) encoder.addFrameRgba(pixels);
    else encoder.finalize();
    port.postMessage(pixels ? null : encoder.FS.readFile(encoder.outputFilename));
  });
}

void serve(parentPort!, workerData);
