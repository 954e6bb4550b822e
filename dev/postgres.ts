import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { SetupError } from '@/server/settings';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const ADDRESS = /^(postgres(?:ql)?:\/\/[^/?]*)\/?([^?]*)/;

/** Reaches the local server as a bare `createdb` would: by its socket, as the current user. */
export function devDatabaseUrl() {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ??
    SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return (
    DATABASE_URL ||
    `postgresql:///kreslo_dev?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`
  );
}

export const withDatabaseName = (url: string, name: string) => url.replace(ADDRESS, `$1/${name}`);

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, verb: string, options = '') =>
  runOn(
    withDatabaseName(url, 'postgres'),
    `${verb} ${pg.escapeIdentifier(decodeURIComponent(ADDRESS.exec(url)?.[2] ?? ''))} ${options}`,
  );

export async function ensureDatabase(url: string) {
  const NO_SUCH_DATABASE = '3D000';
  try {
    await runOn(url, 'select 1').catch((error: pg.DatabaseError) =>
      error.code === NO_SUCH_DATABASE ? administer(url, 'create database') : Promise.reject(error),
    );
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Could not use PostgreSQL (${message || code}). Start it and check that \`createdb\` works for you, or set DATABASE_URL.`,
    );
  }
}

export const dropDatabase = (url: string) =>
  administer(url, 'drop database if exists', 'with (force)');
