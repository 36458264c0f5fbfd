import { execFileSync } from 'node:child_process';

import { findMarks } from './pictures';

export function probeVideo(file: string) {
  const fields = 'stream=codec_name,pix_fmt,width,height,nb_read_frames,avg_frame_rate';
  const report = execFileSync('ffprobe', [
    '-v',
    'error',
    '-count_frames',
    '-show_entries',
    fields,
    '-of',
    'json',
    file,
  ]);
  const [stream] = JSON.parse(report.toString()).streams;
  const [frames, seconds] = stream.avg_frame_rate.split('/').map(Number);
  return {
    codec: stream.codec_name,
    pixels: stream.pix_fmt,
    size: `${stream.width}x${stream.height}`,
    frames: Number(stream.nb_read_frames),
    rate: Number((frames / seconds).toFixed(2)),
  };
}

/** Where ffmpeg finds the two dots of `markedJpeg` in each frame of a square video. */
export function marksInVideo(file: string): number[][] {
  const pixels = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    file,
    '-s',
    '300x300',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ]);
  const length = 300 * 300 * 3;
  return Array.from({ length: pixels.length / length }, (_, frame) =>
    findMarks(pixels.subarray(frame * length, (frame + 1) * length)),
  );
}
