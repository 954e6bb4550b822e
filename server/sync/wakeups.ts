import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import { SERVERS_LOCK } from '../db/database';
import type { Database } from '../db/schema';

export const WAKEUP_CHANNEL = 'kreslo_changed';
const RECONNECT_DELAY = 500;

/** Tells an account's devices, on every instance, that something beside their rows has changed. */
export const announce = (db: Database, accountId: string) =>
  sql`update accounts set revision = revision + 1 where id = ${accountId} returning pg_notify(${WAKEUP_CHANNEL}, id::text)`.execute(
    db,
  );

export function createWatchers() {
  const changes = new EventEmitter().setMaxListeners(0);
  return {
    watch(accountId: string, wake: () => void) {
      changes.on(accountId, wake);
      return () => void changes.off(accountId, wake);
    },
    wake: (accountId: string) => void changes.emit(accountId),
    wakeAll: () => changes.eventNames().forEach((accountId) => changes.emit(accountId)),
  };
}

export async function listenForWakeups(connectionString: string) {
  const watchers = createWatchers();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client
      .on('notification', ({ payload }) => payload && watchers.wake(payload))
      .on('error', () => {})
      .once('end', () => {
        if (!stopped)
          retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_DELAY);
      });
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${SERVERS_LOCK}); listen ${WAKEUP_CHANNEL}`);
    // Whatever was announced while the connection was down went unheard.
    watchers.wakeAll();
  }

  await connect();
  return {
    watch: watchers.watch,
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
