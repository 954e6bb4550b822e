import { Directory } from 'expo-file-system';

export type Destination = { write(bytes: Uint8Array): void; finish(): void };

const unlessCancelled = (error: { code?: string }) =>
  error.code?.endsWith('_CANCELLED') ? null : Promise.reject(error);

/** iOS refuses a name that is taken, as it is at the second export of a day. */
function freeName(folder: Directory, name: string) {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let free = name;
  for (let copy = 2; taken.has(free); copy++) free = name.replace(/\.\w+$/, `-${copy}$&`);
  return free;
}

/** Straight into a folder that she picks, so no plain copy is left inside the app. */
export async function chooseDestination(name: string): Promise<Destination | null> {
  const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
  if (!folder) return null;
  const file = folder.createFile(freeName(folder, name), 'application/zip');
  return { write: (bytes) => file.write(bytes, { append: true }), finish() {} };
}
