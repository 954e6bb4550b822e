import { looksRandom, SetupError, type StorageSettings } from '../settings';

export const RELEASE = 'release';

export function requireRealKey({ MASTER_KEY }: StorageSettings) {
  if (!looksRandom(MASTER_KEY)) {
    throw new SetupError(
      'MASTER_KEY is a development or made-up key. Make one with `openssl rand -hex 32`.',
    );
  }
}

export function runEntry(main: () => Promise<void>) {
  main().catch((error: unknown) => {
    if (!(error instanceof SetupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  });
}
