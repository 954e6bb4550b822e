export type Statement = { sql: string; parameters?: readonly unknown[] };

export type Rows = Record<string, unknown>[];

/** One SQLite connection. */
export type Driver = {
  /** Runs statements in order and returns the rows of each. Browsers pay by the call. */
  run(statements: Statement[]): Promise<Rows[]>;
  close(): Promise<void>;
};

export const statements = (...texts: string[]): Statement[] => texts.map((sql) => ({ sql }));

export class NotEncrypted extends Error {
  constructor() {
    super('This build of SQLite cannot encrypt');
  }
}

export const keyPragma = (hexKey: string) => `pragma key = "x'${hexKey}'"`;

/** An app is seldom closed cleanly, so the whole write-ahead log is read again at each start. */
export const shortLog: Statement = { sql: 'pragma wal_autocheckpoint = 100' };
/** For a first sync, where each commit changes the same index pages again. */
export const longLog: Statement = { sql: 'pragma wal_autocheckpoint = 4000' };

export const durabilityPragmas = statements(
  'pragma locking_mode = exclusive',
  // With the default journal, a browser that is killed while writing corrupts the file.
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  shortLog.sql,
  'pragma temp_store = memory',
  'pragma secure_delete = on',
  'pragma cache_size = -8000',
);
