import { readFile } from 'node:fs/promises';
import * as api from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { MemoryVFS } from '@journeyapps/wa-sqlite/src/examples/MemoryVFS.js';
import ReactNativeEnvironment from 'react-native/jest/react-native-env.js';

const WASM = 'node_modules/@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm';

// While Babel holds the thread, a connection that was kept open can be closed unnoticed.
const fetchOnce = (url, request) =>
  fetch(url, { ...request, headers: { ...request?.headers, connection: 'close' } });

/** Hands the stand-ins what can't load inside Jest's sandbox: SQLite, over a disk in memory. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const module = await loadSqlite({ wasmBinary: await readFile(WASM) });
    const sqlite = api.Factory(module);
    const files = await MemoryVFS.create('phone', module);
    sqlite.vfs_register(files, true);
    module.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], ['phone', 1]);
    this.global.hardware = { sqlite, disk: files.mapNameToFile, fetch: fetchOnce };
  }
}
