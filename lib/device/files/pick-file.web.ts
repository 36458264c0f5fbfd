import type { PickedFile } from './pick-file';

/** Opens a browser's file chooser. Empty when the wearer backs out. */
export function askForFiles(attributes: Record<string, string>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari sends the events only to an input that is in the page.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    const finish = (): void => resolve(Array.from(input.files ?? []));
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  }).finally(() => input.remove());
}

export async function pickFile(): Promise<PickedFile | null> {
  const [file] = await askForFiles({ accept: '.zip,.json,.csv,.tsv,.txt,text/csv,text/comma-separated-values' });
  if (!file) return null;
  const read = async (length: number): Promise<Uint8Array> => new Uint8Array(await file.slice(0, length).arrayBuffer());
  return { name: file.name, size: file.size, read, discard: () => undefined };
}
