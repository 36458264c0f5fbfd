import { execFileSync } from 'node:child_process';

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
