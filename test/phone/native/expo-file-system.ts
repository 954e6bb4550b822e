import { posix } from 'node:path';
import { Platform } from 'react-native';
import { disk, filesIn, pathOf, readFile, writeFile } from '../support/disk';
import { phone } from '../support/phone';

class Entry {
  constructor(...parts) {
    this.path = posix.join(...parts.map((part) => part.path ?? pathOf(part)));
    this.uri = `file://${this.path}`;
    this.name = posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    if (!this.exists || phone.undeletable.includes(this.path)) throw new Error('Unable to delete');
    for (const path of [this.path, ...filesIn(this.path)]) disk.delete(path);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.path);
  }

  async bytes() {
    return readFile(this.path);
  }

  write(bytes, { append = false } = {}) {
    writeFile(this.path, append ? [...readFile(this.path), ...bytes] : bytes);
  }
}

/** A folder is no more than the files in it. */
export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.choice instanceof Error) throw phone.choice;
    if (phone.choice) return new Directory(phone.choice);
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('Cancelled by the user'), { code });
  }

  get exists() {
    return filesIn(this.path).length > 0;
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
  }

  list() {
    const names = filesIn(this.path).map((path) => posix.relative(this.path, path).split('/')[0]);
    return [...new Set(names)].map((name) =>
      new File(this, name).exists ? new File(this, name) : new Directory(this, name),
    );
  }

  createFile(name) {
    const file = new File(this, name);
    if (file.exists && Platform.OS === 'ios') throw new Error('It already exists');
    if (file.exists) return this.createFile(name.replace('.', ' (1).'));
    file.write([]);
    return file;
  }
}

export const Paths = {
  document: new Directory('/app/documents'),
  cache: new Directory('/app/cache'),
};
