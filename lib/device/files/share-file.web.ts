import { MINUTE } from '@/lib/domain/time/units';

import type { FileLabel, GrowingFile, SharedFile } from './share-file';

/** A download leaves no copy in the app's storage. */
export function forgetSharedFiles(): void {}

export function startSharedFile({ name, mimeType }: FileLabel): GrowingFile {
  // The browser keeps a blob outside the page's memory, and on disk if it must.
  const pieces: Blob[] = [];
  return {
    append: (piece) => void pieces.push(new Blob([piece as BlobPart])),
    discard: () => void pieces.splice(0),
    async handOver() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces.splice(0), { type: mimeType }));
      link.download = name;
      link.click();
      // Safari reads the address only after the wearer has agreed to the download.
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
      return false;
    },
  };
}

export const startFileInFolder = null;

export async function shareFile({ content, ...label }: SharedFile): Promise<void> {
  const file = startSharedFile(label);
  file.append(content);
  await file.handOver();
}
