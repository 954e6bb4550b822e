import { Directory } from 'expo-file-system';

export type Destination = { write(bytes: Uint8Array): void; finish(): void };

/** Straight into a folder that she picks, so no plain copy is left inside the app. */
export async function chooseDestination(name: string): Promise<Destination | null> {
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  const file = folder?.createFile(name, 'application/zip');
  return file ? { write: (bytes) => file.write(bytes, { append: true }), finish() {} } : null;
}
