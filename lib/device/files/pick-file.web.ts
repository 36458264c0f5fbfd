import { askForFiles } from './file-input';
import type { PickedFile } from './pick-file';

export async function pickFile(): Promise<PickedFile | null> {
  const [file] = await askForFiles({ accept: '.zip,.json,.csv,.tsv,.txt,text/csv,text/comma-separated-values' });
  if (!file) return null;
  const read = async (length: number): Promise<Uint8Array> => new Uint8Array(await file.slice(0, length).arrayBuffer());
  return { name: file.name, size: file.size, read, discard: () => undefined };
}
