import { mkdir } from 'node:fs/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { checkInstallation, openKeyring } from '../crypto/keyring';
import { SetupError, type StorageSettings } from '../settings';
import { migrate } from './migrations';
import type { Tables } from './schema';

/** Running servers share this advisory lock; work that needs them stopped takes it alone. */
export const SERVERS_LOCK = 0x6b726573;

function connect(connectionString: string) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: 16,
    connectionTimeoutMillis: 10_000,
  });
  // A cut connection fails the query that is using it. Unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  // PostgreSQL overestimates look-ups by link, and would take longer to compile than to run them.
  pool.on('connect', (client) => void client.query('set jit = off').catch(() => {}));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

export async function openStorage(settings: StorageSettings, environment: string) {
  const { pool, db } = connect(settings.DATABASE_URL);
  try {
    const { rows } = await sql<{
      found: boolean;
    }>`select to_regclass('installation') is not null as found`
      .execute(db)
      .catch((error: Error & { code?: string }) => {
        throw new SetupError(
          `PostgreSQL did not answer at DATABASE_URL: ${error.message || error.code}`,
        );
      });
    // Checked before migrating, so that a database which is not ours is left as it was.
    const installation =
      rows[0]?.found && (await db.selectFrom('installation').selectAll().executeTakeFirst());
    if (installation) checkInstallation(installation, settings.MASTER_KEY, environment);
    await migrate(db);
    await mkdir(settings.MEDIA_DIR, { recursive: true, mode: 0o700 }).catch((error: Error) => {
      throw new SetupError(`MEDIA_DIR can't be used: ${error.message}`);
    });
    return {
      db,
      pool,
      keyring: await openKeyring(db, settings.MASTER_KEY, environment),
      mediaDir: settings.MEDIA_DIR,
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** PostgreSQL is away or overloaded: the request is worth repeating as it is. */
export const isOutage = ({ code, message }: Error & { code?: string }) =>
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code ?? '') ||
  /^(Connection terminated|Client .* not queryable|timeout exceeded when trying to connect|connect ENOENT)/.test(
    message,
  );
