// The part of expo-file-system that the app uses, kept in memory.
import { Buffer } from 'node:buffer';

/** Each file's text by its address. */
export const disk = new Map();
export const Paths = { cache: { uri: 'file:///cache' } };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const filesIn = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(`${folder}/`));

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return filesIn(this.uri).length > 0;
  }
  delete() {
    filesIn(this.uri).forEach((uri) => disk.delete(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(disk.get(this.uri) ?? '');
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('File already exists');
    disk.set(this.uri, '');
  }
  write(text) {
    disk.set(this.uri, text);
  }
  async text() {
    if (!this.exists) throw new Error('No such file');
    return disk.get(this.uri);
  }
  delete() {
    disk.delete(this.uri);
  }
}
