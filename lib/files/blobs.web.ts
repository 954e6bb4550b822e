import type { Blobs } from './blobs';
import { openFolder, removeFolder, unlessMissing } from './opfs';

const FOLDER = 'files';

export const diskBlobs: Blobs = {
  async write(id, bytes) {
    const file = await (await openFolder(FOLDER, true)).getFileHandle(id, { create: true });
    const writable = await file.createWritable();
    await writable.write(bytes as Uint8Array<ArrayBuffer>);
    await writable.close();
  },
  async read(id) {
    const file = await (await openFolder(FOLDER)).getFileHandle(id);
    return new Uint8Array(await (await file.getFile()).arrayBuffer());
  },
  async remove(id) {
    await openFolder(FOLDER)
      .then((folder) => folder.removeEntry(id))
      .catch(unlessMissing);
  },
};

export const eraseFiles = () => removeFolder(FOLDER);

/** Pickers, viewers and the recorder leave nothing on disk in a browser. */
export function clearPlainCopies() {}

export async function takeBytes(uri: string) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  discardFile(uri);
  return bytes;
}

export function lendAsFile(bytes: Uint8Array, mimeType: string) {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  return { uri, release: () => discardFile(uri) };
}

export const discardFile = (uri: string) => URL.revokeObjectURL(uri);
