import { join } from 'node:path';
import { sql } from 'kysely';
import { staffActions, type StaffVisit } from '@/domain/api/account';
import type { Storage } from '../db/database';
import type { Database, Tables } from '../db/schema';
import { appendLine, readLines } from '../media/line-file';

type Line = Omit<Tables['staffLog'], 'digest'>;

// A chain alone can't show that its last lines were cut off, so their numbers are also kept
// outside the database.
const countFile = (mediaDir: string) => join(mediaDir, 'staff-log-lines.jsonl');

async function linesCounted(mediaDir: string) {
  let last = 0;
  for await (const line of readLines<number>(countFile(mediaDir))) last = Math.max(last, line);
  return last;
}

function digestOf({ keyring }: Storage, previous: string, entry: Line) {
  const { line, at, staff, action, accountId, details, reason, allowed } = entry;
  return keyring.digest(
    JSON.stringify([previous, line, at, staff, action, accountId, details, reason, allowed]),
  );
}

export async function appendToLog(storage: Storage, entry: Omit<Line, 'line'>) {
  const line = await storage.db.transaction().execute(async (db) => {
    await sql`lock table staff_log in exclusive mode`.execute(db);
    const last = await db
      .selectFrom('staffLog')
      .selectAll()
      .orderBy('line', 'desc')
      .limit(1)
      .executeTakeFirst();
    const numbered = {
      ...entry,
      line: Math.max(last?.line ?? 0, await linesCounted(storage.mediaDir)) + 1,
    };
    await db
      .insertInto('staffLog')
      .values({ ...numbered, digest: digestOf(storage, last?.digest ?? '', numbered) })
      .execute();
    return numbered.line;
  });
  await appendLine(countFile(storage.mediaDir), line);
}

/** Refused tries, or adding the first member of staff, may come before `after-restore`. */
const opensWithRestore = (lines: Line[]) =>
  lines.find(({ allowed, action }) => allowed && action !== 'add_staff')?.action ===
  'after_restore';

export async function verifyLog(storage: Storage) {
  const counted = await linesCounted(storage.mediaDir);
  const lines = await storage.db.selectFrom('staffLog').selectAll().orderBy('line').execute();
  const faults: string[] = [];
  const lostInRestores: string[] = [];
  let previous = { line: 0, digest: '' };
  for (const [index, entry] of lines.entries()) {
    const missing = `lines ${previous.line + 1}–${entry.line - 1}`;
    const skips = entry.line !== previous.line + 1;
    const chained = entry.digest === digestOf(storage, previous.digest, entry);
    if (skips && chained && opensWithRestore(lines.slice(index))) lostInRestores.push(missing);
    else if (skips) faults.push(`${missing} were removed`);
    else if (!chained) faults.push(`line ${entry.line} was changed`);
    previous = entry;
  }
  if (previous.line < counted) faults.push(`lines ${previous.line + 1}–${counted} were removed`);
  return { lines, faults, lostInRestores };
}

export const visitsTo = (db: Database, accountId: string) =>
  db
    .selectFrom('staffLog')
    .select(['at', 'staff', 'action', 'reason', 'allowed'])
    .where('accountId', '=', accountId)
    .where('action', 'in', staffActions)
    .orderBy('line', 'desc')
    .$castTo<StaffVisit>()
    .execute();
