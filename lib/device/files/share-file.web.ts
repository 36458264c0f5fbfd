import { MINUTE } from '@/lib/domain/time/units';

import type { HandOver } from './share-file';

/** A download leaves no copy in the app's storage. */
export function forgetSharedFiles(): void {}

export const shareFile: HandOver = async ({ name, mimeType, content }) => {
  const pieces: BlobPart[] = [];
  // The browser keeps a blob outside the page's memory, and on disk if it must.
  if (typeof content === 'function') await content((piece) => pieces.push(new Blob([piece as BlobPart])));
  else pieces.push(content as BlobPart);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the address only after the wearer has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return 'unconfirmed';
};

export const saveInFolder = null;
