import { appendFile, open } from 'node:fs/promises';

/** Starts with its own line break, so a line torn by a crash spoils no other. */
export const appendLine = (path: string, value: unknown) =>
  appendFile(path, `\n${JSON.stringify(value)}`, { flush: true, mode: 0o600 });

export async function* readLines<T>(path: string): AsyncGenerator<T> {
  const file = await open(path, 'a+', 0o600);
  try {
    for await (const line of file.readLines({ start: 0, autoClose: false })) {
      let value: T;
      try {
        value = JSON.parse(line);
      } catch {
        // The change that a torn line announced was never committed.
        continue;
      }
      yield value;
    }
  } finally {
    await file.close();
  }
}
