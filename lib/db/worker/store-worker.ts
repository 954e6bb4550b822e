import { Factory } from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { AccessHandlePoolVFS } from '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js';
import { expose } from 'comlink';
import {
  durabilityPragmas,
  keyPragma,
  NotEncrypted,
  statements,
  type Driver,
  type Statement,
} from '../driver';
import { openWasmDriver } from '../wasm-driver';

const FILES_BUSY_FOR = 10_000;

const loading = loadSqlite();
let driver: Driver;
let files: SQLiteVFS | undefined;

/** After a reload or a takeover, the previous worker holds the files for a moment longer. */
async function takeFiles(folder: string, module: unknown) {
  const deadline = Date.now() + FILES_BUSY_FOR;
  for (;;) {
    try {
      return await AccessHandlePoolVFS.create(folder, module);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 25));
    }
  }
}

const storeWorker = {
  async open(folder: string, hexKey: string) {
    const module = await loading;
    files = await takeFiles(folder, module);
    Factory(module).vfs_register(files, true);
    if (module.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [folder, 1]) !== 0)
      throw new NotEncrypted();
    driver = await openWasmDriver(module, 'kreslo.db');
    const [keyed] = await driver.run(statements(keyPragma(hexKey)));
    if (keyed?.[0]?.ok !== 'ok') throw new NotEncrypted();
    // A browser pays for each write to a file, so a first sync is much quicker with fewer pages.
    await driver.run([...statements('pragma page_size = 8192'), ...durabilityPragmas]);
  },

  async openInMemory() {
    driver = await openWasmDriver(await loading, ':memory:');
  },

  run: (batch: Statement[]) => driver.run(batch),

  async close() {
    await driver.close();
    await files?.close();
  },
};

export type StoreWorker = typeof storeWorker;
expose(storeWorker);
