import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Read from the folder, so that a new route is checked without being listed. */
export const ROUTES = readdirSync(path.join(__dirname, '../../../app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|welcome/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '').replace('[date]', '2026-09-28')}`);
