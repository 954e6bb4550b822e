import { randomUUID } from 'node:crypto';
import { Factory } from '@journeyapps/wa-sqlite';
import { MemoryVFS } from '@journeyapps/wa-sqlite/src/examples/MemoryVFS.js';
import { Database } from '@/lib/db/database';
import { durabilityPragmas, keyPragma, statements } from '@/lib/db/driver';
import { openWasmDriver } from '@/lib/db/wasm-driver';
import { sqliteModule } from '../support/device';

const PATH = '/kreslo.db';

/** A device's store as the browser encrypts it, over a file that is held in memory. */
export async function openEncryptedStore(hexKey, bytes = []) {
  const module = await sqliteModule();
  const name = randomUUID();
  const files = await MemoryVFS.create(name, module);
  const file = {
    pathname: PATH,
    flags: 0,
    size: bytes.length,
    data: Uint8Array.from(bytes).buffer,
  };
  files.mapNameToFile.set(PATH, file);
  Factory(module).vfs_register(files, true);
  module.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [name, 1]);

  const driver = await openWasmDriver(module, PATH);
  await driver.run([...statements(keyPragma(hexKey)), ...durabilityPragmas]);
  const db = await Database.open(driver);
  return { db, closeAndRead: () => db.close().then(() => Buffer.from(file.data, 0, file.size)) };
}
