import sharp, { type Sharp } from 'sharp';

/** A drawn smile whose teeth straighten as `progress` goes from 0 to 1. */
export function smile(progress = 0, width = 1080, height = 1440): Sharp {
  const teeth = [-3, -2, -1, 0, 1, 2].map((place) => {
    const [x, turn] = [150 + place * 30, (place % 2 === 0 ? 14 : -11) * (1 - progress)];
    return `<rect x="${x + 1}" y="176" width="28" height="44" rx="8" fill="#fbf8ee" transform="rotate(${turn} ${x + 15} 190)"/>`;
  });
  const mouth = 'M45 180Q150 165 255 180Q225 275 150 275Q75 275 45 180Z';
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 300 400" preserveAspectRatio="xMidYMid slice">
    <rect width="300" height="400" fill="hsl(24, 48%, ${62 + 10 * progress}%)"/>
    <clipPath id="mouth"><path d="${mouth}"/></clipPath>
    <path d="${mouth}" fill="#4a1c1e"/><g clip-path="url(#mouth)">${teeth.join('')}</g>
    <path d="${mouth}" fill="none" stroke="#b5585a" stroke-width="14" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(drawing));
}

export function plainJpeg(width: number, height: number, background = 'grey'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A grey photo with a red dot at a point, and a blue one `blueBy` from it, which together show place, size and turn. */
export function markedJpeg(width: number, height: number, [x, y]: number[], blueBy: number[]): Promise<Buffer> {
  const radius = Math.hypot(...blueBy) / 5;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="grey"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="red"/>
    <circle cx="${x + blueBy[0]}" cy="${y + blueBy[1]}" r="${radius}" fill="blue"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

/** The middles of the red and the blue dot in a square of RGB pixels: x, y, x, y, in hundredths of its side. */
export function findMarks(pixels: Uint8Array): number[] {
  const side = Math.sqrt(pixels.length / 3);
  return [0, 2].flatMap((channel) => {
    let [x, y, count] = [0, 0, 0];
    for (let at = 0; at < side * side; at += 1) {
      if (pixels[3 * at + channel] - pixels[3 * at + 1] < 128) continue;
      [x, y, count] = [x + (at % side) + 0.5, y + Math.floor(at / side) + 0.5, count + 1];
    }
    return [x, y].map((sum) => Math.round((100 * sum) / count / side));
  });
}
