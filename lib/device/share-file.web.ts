import { MINUTE } from '@/lib/domain/time/units';

import type { SharedFile } from './share-file';

/** A download leaves no copy in the app's storage. */
export function forgetSharedFiles(): void {}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the address only after the wearer has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
