import { Buffer } from 'node:buffer';

export const { disk } = hardware;

export const pathOf = (uri) => uri.replace('file://', '');
export const filesIn = (folder = '') =>
  [...disk.keys()].filter((path) => path.startsWith(`${folder}/`)).sort();
export const temporaryFiles = () => [...filesIn('/app/cache'), ...filesIn('/app/tmp')];

export function readFile(uri) {
  const file = disk.get(pathOf(uri));
  if (!file) throw new Error(`No such file: ${uri}`);
  return new Uint8Array(file.data, 0, file.size).slice();
}

export function writeFile(pathname, content) {
  const { buffer, length } = new Uint8Array(Buffer.from(content));
  disk.set(pathname, { pathname, flags: 0, size: length, data: buffer });
  return `file://${pathname}`;
}

export const filesHolding = (content) =>
  filesIn('/app').filter((path) => Buffer.from(readFile(path)).includes(Buffer.from(content)));
