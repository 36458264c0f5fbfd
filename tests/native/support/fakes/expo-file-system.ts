import { Platform } from 'react-native';

const DOCUMENTS = 'file:///app/Documents';
const CACHE = 'file:///app/Caches';

/** The app's folders on the phone. Files are by URI. */
export const fileSystem = { files: new Map(), folders: new Set(), isFull: false };

const CHOSEN_FOLDER = 'content://chosen';

/** The folder that the wearer picks, outside the app. Files are by name. */
export const chosenFolder = { files: new Map(), backsOut: false, isFull: false, knowsSizes: true };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function makeFolders(path) {
  for (let at = path; at.startsWith('file:///app/'); at = parentOf(at)) fileSystem.folders.add(at);
}

function needFolder(path) {
  if (!fileSystem.folders.has(path)) throw new Error(`The folder ${path} does not exist.`);
}

/** For the fakes of libraries that write files natively. */
export function putFile(uri, bytes) {
  makeFolders(parentOf(uri));
  fileSystem.files.set(uri, new Uint8Array(bytes));
  return uri;
}

class Entry {
  constructor(...parts) {
    this.path = parts.map((part) => part.path ?? part.replace(/\/$/, '')).join('/');
  }

  get name() {
    return this.path.split('/').at(-1);
  }

  needExisting() {
    if (!this.exists) throw new Error(`${this.path} does not exist.`);
  }
}

class FileHandle {
  offset = 0;

  constructor(path) {
    this.path = path;
  }

  get content() {
    if (this.offset === null) throw new Error('The file handle is closed.');
    return fileSystem.files.get(this.path);
  }

  get size() {
    return this.content.length;
  }

  readBytes(length) {
    const piece = this.content.slice(this.offset, this.offset + length);
    this.offset += piece.length;
    return piece;
  }

  writeBytes(bytes) {
    const fitting = fileSystem.isFull ? bytes.subarray(0, bytes.length >> 1) : bytes;
    const [before, after] = [
      this.content.subarray(0, this.offset),
      this.content.subarray(this.offset + fitting.length),
    ];
    putFile(this.path, Buffer.concat([before, fitting, after]));
    this.offset += fitting.length;
    if (fileSystem.isFull) throw new Error('No space left on device');
  }

  close() {
    this.offset = null;
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return fileSystem.files.has(this.path);
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists.`);
    if (!intermediates) needFolder(parentOf(this.path));
    putFile(this.path, []);
  }

  async bytes() {
    this.needExisting();
    return fileSystem.files.get(this.path).slice();
  }

  get size() {
    if (parentOf(this.path) === CHOSEN_FOLDER)
      return chosenFolder.knowsSizes ? chosenFolder.files.get(this.name).length : 0;
    return fileSystem.files.get(this.path)?.length ?? 0;
  }

  open() {
    this.needExisting();
    return new FileHandle(this.path);
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  moveSync(destination, { overwrite = false } = {}) {
    this.needExisting();
    needFolder(parentOf(destination.path));
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists.`);
    putFile(destination.path, fileSystem.files.get(this.path));
    this.delete();
    this.path = destination.path;
  }

  async move(folder) {
    if (folder.path !== CHOSEN_FOLDER) throw new Error('This fake moves only to the chosen folder.');
    if (chosenFolder.files.has(this.name)) throw new Error('Destination already exists');
    const bytes = Buffer.from(await this.bytes());
    chosenFolder.files.set(this.name, chosenFolder.isFull ? bytes.subarray(0, bytes.length >> 1) : bytes);
    if (chosenFolder.isFull) throw new Error('No space left on device');
    this.delete();
    this.path = `${CHOSEN_FOLDER}/${this.name}`;
  }

  delete() {
    if (parentOf(this.path) === CHOSEN_FOLDER) return void chosenFolder.files.delete(this.name);
    this.needExisting();
    fileSystem.files.delete(this.path);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!chosenFolder.backsOut) return new Directory(CHOSEN_FOLDER);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('The picker was cancelled by the user'), { code });
  }

  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return fileSystem.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists.`);
    if (!intermediates) needFolder(parentOf(this.path));
    makeFolders(this.path);
  }

  list() {
    if (this.path === CHOSEN_FOLDER) return [...chosenFolder.files.keys()].map((name) => new File(this, name));
    this.needExisting();
    const inside = (paths) => [...paths].filter((path) => parentOf(path) === this.path);
    return [
      ...inside(fileSystem.folders).map((path) => new Directory(path)),
      ...inside(fileSystem.files.keys()).map((path) => new File(path)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    fileSystem.folders.delete(this.path);
  }
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE) };

export function reset() {
  Object.assign(chosenFolder, { files: new Map(), backsOut: false, isFull: false, knowsSizes: true });
  Object.assign(fileSystem, { files: new Map(), folders: new Set([DOCUMENTS, CACHE]), isFull: false });
}
