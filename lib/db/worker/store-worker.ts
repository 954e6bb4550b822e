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
import { migrations } from '../migrations';
import { openWasmDriver } from '../wasm-driver';

const FILES_BUSY_FOR = 10_000;

// Emscripten fills in the object that it is given, so the files can be taken while it loads.
const module = {} as Awaited<ReturnType<typeof loadSqlite>>;
const loading = loadSqlite(module);
let driver: Driver;
let files: SQLiteVFS | undefined;
let opening = false;

/** WebAssembly is compiled as it first runs, so the wait for the key goes on an empty store. */
async function warmUp() {
  await loading;
  if (opening) return;
  const empty = await openWasmDriver(module, ':memory:');
  await empty.run(
    statements(...migrations.flat(), 'select * from records where at > 0 order by at'),
  );
  await empty.close();
}
const warm = warmUp();

/** After a reload or a takeover, the previous worker holds the files for a moment longer. */
async function takeFiles(folder: string) {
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
    opening = true;
    [files] = await Promise.all([takeFiles(folder), warm]);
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
    await warm;
    driver = await openWasmDriver(module, ':memory:');
  },

  run: (batch: Statement[]) => driver.run(batch),

  async close() {
    await driver.close();
    await files?.close();
  },
};

export type StoreWorker = typeof storeWorker;
expose(storeWorker);
