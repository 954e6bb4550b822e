import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

export type Blobs = {
  write(id: string, bytes: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array>;
  remove(id: string): Promise<void>;
};

const folder = () => new Directory(Paths.document, 'files');

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const diskBlobs: Blobs = {
  async write(id, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), id).write(bytes);
  },
  read: (id) => new File(folder(), id).bytes(),
  remove: async (id) => remove(new File(folder(), id)),
};

/** Pickers, the PDF view and the recorder work on plain files, which a crash would leave behind. */
export function clearPlainCopies() {
  const folders = [Paths.cache];
  if (Platform.OS === 'ios') folders.push(new Directory(Paths.document.parentDirectory, 'tmp'));
  for (const entry of folders.flatMap((each) => (each.exists ? each.list() : []))) {
    const isAppFont = entry.name.startsWith('ExponentAsset-');
    try {
      if (!isAppFont) remove(entry);
    } catch {
      // The system keeps some of its own entries here out of the app's reach.
    }
  }
}

export async function eraseFiles() {
  remove(folder());
  clearPlainCopies();
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
}

export const discardFile = (uri: string) => remove(new File(uri));

/** Reads a plain temporary file and deletes it. */
export const takeBytes = async (uri: string): Promise<Uint8Array> =>
  new File(uri).bytes().finally(() => discardFile(uri));

/** A plain temporary file, for a module that can't be given bytes. */
export function lendAsFile(bytes: Uint8Array, mimeType: string) {
  const file = new File(Paths.cache, `${randomUUID()}.${mimeType.split('/')[1]}`);
  file.write(bytes);
  return { uri: file.uri, release: () => remove(file) };
}
