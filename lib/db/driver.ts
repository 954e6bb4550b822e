export type Statement = { sql: string; parameters?: readonly unknown[] };

/** One SQLite connection. */
export type Driver = {
  /** Runs statements in order and returns the rows of the last. Browsers pay by the call. */
  run(statements: Statement[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
};

export const statements = (...texts: string[]): Statement[] => texts.map((sql) => ({ sql }));

export class NotEncrypted extends Error {
  constructor() {
    super('This build of SQLite cannot encrypt');
  }
}

export const keyPragma = (hexKey: string) => `pragma key = "x'${hexKey}'"`;

export const durabilityPragmas = statements(
  'pragma locking_mode = exclusive',
  // With the default journal, a browser that is killed while writing corrupts the file.
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  // An app is seldom closed cleanly, so the whole log is read again at each start.
  'pragma wal_autocheckpoint = 100',
  'pragma temp_store = memory',
  'pragma secure_delete = on',
  'pragma cache_size = -8000',
);
