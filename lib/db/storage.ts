import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import {
  durabilityPragmas,
  keyPragma,
  NotEncrypted,
  statements,
  type Driver,
  type Rows,
} from './driver';

export type Storage = {
  /** False while another browser tab has the store. */
  claim(options: { takeOver: boolean; onLost(): void }): Promise<boolean>;
  exists(): Promise<boolean>;
  open(hexKey: string): Promise<Driver>;
  openInMemory(): Promise<Driver>;
  erase(): Promise<void>;
};

const FILE_NAME = 'kreslo.db';
const folder = () => new Directory(Paths.document, 'SQLite');

async function connect(name: string): Promise<Driver> {
  // With the default, closing finalizes the statements that FTS5 keeps for itself, and crashes.
  const db = await openDatabaseAsync(name, {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    async run(batch) {
      const results: Rows[] = [];
      for (const { sql, parameters = [] } of batch)
        results.push(await db.getAllAsync(sql, parameters as SQLiteBindValue[]));
      return results;
    },
    close: () => db.closeAsync(),
  };
}

export const storage: Storage = {
  claim: async () => true,

  exists: async () => new File(folder(), FILE_NAME).exists,

  async open(hexKey) {
    const driver = await connect(FILE_NAME);
    try {
      // Plain SQLite, as in Expo Go, takes a key without a word and ignores it.
      const [, cipher] = await driver.run(statements(keyPragma(hexKey), 'pragma cipher_version'));
      if (!cipher?.length) throw new NotEncrypted();
      await driver.run(durabilityPragmas);
      return driver;
    } catch (error) {
      await driver.close();
      throw error;
    }
  },

  openInMemory: () => connect(':memory:'),

  // The whole folder goes, because deleteDatabaseAsync leaves the write-ahead log behind.
  async erase() {
    if (folder().exists) folder().delete();
  },
};
