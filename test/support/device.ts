import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { Database } from '@/lib/db/database';
import { writeLocals } from '@/lib/db/locals';
import { openWasmDriver } from '@/lib/db/wasm-driver';
import { memoryBlobs } from '@/lib/files/memory-blobs';
import { backfillPortion, pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';

let loading;

/** The browser's own build of SQLite. */
export const sqliteModule = () =>
  (loading ??= readFile('node_modules/@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm').then(
    (wasmBinary) => loadSqlite({ wasmBinary }),
  ));

export const memoryDriver = async () => openWasmDriver(await sqliteModule(), ':memory:');

export async function newDevice({ api, user }, overrides = {}) {
  const db = await Database.open(await memoryDriver());
  await db.write(async (tx) => writeLocals(tx, { user }));
  return {
    db,
    api,
    files: memoryBlobs(),
    clock: Date.now,
    newId: randomUUID,
    random: Math.random,
    ...overrides,
  };
}

export async function sync(device) {
  await pull(device);
  await pushDue(device);
  await pull(device);
  while (await backfillPortion(device));
}
