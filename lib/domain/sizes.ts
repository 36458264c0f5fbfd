import { t } from './language';

export const KB = 1024;
export const MB = 1024 * KB;

export function formatMegabytes(bytes: number): string {
  return t('{size} MB', { size: Math.ceil(bytes / MB), context: 'megabytes' });
}
