import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '@/dev/postgres';

export async function runSql({ DATABASE_URL }, text, values) {
  const client = new pg.Client({ connectionString: DATABASE_URL });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Plain SQL, without psql's own commands, that any role can load. */
export async function dumpDatabase({ DATABASE_URL }) {
  const { stdout } = await promisify(execFile)(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', DATABASE_URL],
    { maxBuffer: Infinity },
  );
  return stdout.replace(/^(\\|--|SET ).*\n|^\n/gm, '');
}

export async function loadDump(storage, dump) {
  await dropDatabase(storage.DATABASE_URL);
  await ensureDatabase(storage.DATABASE_URL);
  await runSql(storage, dump);
}

export const cutConnections = (storage) =>
  runSql(
    storage,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );

const filesIn = async ({ MEDIA_DIR }) =>
  (await readdir(MEDIA_DIR, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );

export const mediaNames = async (storage) => (await filesIn(storage)).map(({ name }) => name);

export const mediaBytes = async (storage) =>
  Buffer.concat(
    await Promise.all(
      (await filesIn(storage)).map(({ parentPath, name }) => readFile(join(parentPath, name))),
    ),
  );
