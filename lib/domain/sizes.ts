export const KB = 1024;
export const MB = 1024 * KB;

export function formatMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / MB)} MB`;
}
