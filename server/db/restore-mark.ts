import { sql } from 'kysely';
import type { Database } from './schema';

/**
 * Loading a dump makes every table anew, under another OID. Until `after-restore` has run, a write
 * would reuse revisions that devices have already passed, and they would never see it.
 */
export async function awaitsAfterRestore(db: Database) {
  const { rows } = await sql`select from installation where known_oid <> tableoid`.execute(db);
  return rows.length > 0;
}

export const markRestoreSettled = (db: Database) =>
  sql`update installation set known_oid = tableoid`.execute(db);
