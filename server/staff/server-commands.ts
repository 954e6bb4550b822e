import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import * as z from 'zod';
import { rewrapKeys } from '../crypto/keyring';
import { SERVERS_LOCK } from '../db/database';
import type { Database } from '../db/schema';
import { dismissStaff } from '../erasure/erase';
import { recordErasure } from '../erasure/erasure-list';
import { settleRestore } from '../erasure/restore';
import { looksRandom, masterKey, SetupError } from '../settings';
import { moment } from './account-commands';
import { operand, type Command } from './command';
import { verifyLog } from './log';

const staffName = (typed?: string) =>
  operand(
    z.string().regex(/^[\p{L}\d._-]{2,40}$/u),
    typed,
    'a staff name of 2 to 40 letters, digits, dots or dashes',
  );

const findMember = (db: Database, name: string) =>
  db.selectFrom('staff').selectAll().where('name', '=', name).executeTakeFirst();

async function requireServersStopped(db: Database) {
  const { rows } = await sql<{
    alone: boolean;
  }>`select pg_try_advisory_xact_lock(${SERVERS_LOCK}) as alone`.execute(db);
  if (!rows[0]?.alone) throw new SetupError('stop every server instance first');
}

export const serverCommands: Record<string, Command> = {
  async 'add-staff'({ db, keyring }, { operands }) {
    const name = staffName(operands[0]);
    // A name is never given out twice, so the log always means one person by it.
    if (await findMember(db, name)) throw new SetupError('that name is taken');
    return async () => {
      const secret = randomBytes(24).toString('base64url');
      await db
        .insertInto('staff')
        .values({ name, secretDigest: keyring.digest(`${name} ${secret}`), active: true })
        .execute();
      return `Added ${name}. The secret is shown only now:\nSTAFF_SECRET=${secret}`;
    };
  },

  async 'remove-staff'({ db, mediaDir }, { operands, staff }) {
    const name = staffName(operands[0]);
    if (name === staff) throw new SetupError('another member of staff must remove you');
    if (!(await findMember(db, name))) throw new SetupError('no member of staff has that name');
    return async () => {
      await recordErasure(mediaDir, { what: 'staff', name });
      await dismissStaff(db, name);
      return `${name} can no longer use this command.`;
    };
  },

  log: async (context) => async () => {
    const { lines } = await verifyLog(context);
    return lines
      .map(({ line, at, staff, action, accountId, details, reason, allowed }) =>
        [
          line,
          moment(at),
          staff,
          action,
          accountId ?? '-',
          allowed ? 'allowed' : 'refused',
          details,
          reason,
        ].join('\t'),
      )
      .join('\n');
  },

  'verify-log': async (context) => async () => {
    const { lines, faults, lostInRestores } = await verifyLog(context);
    if (faults.length) throw new SetupError(`The log was tampered with: ${faults.join('; ')}.`);
    return [
      `The log is whole: ${lines.length} lines.`,
      ...lostInRestores.map((lost) => `A restore lost ${lost}.`),
    ].join('\n');
  },

  async 'rotate-key'({ db, settings }, { newMasterKey }) {
    const key = operand(
      masterKey.refine(looksRandom),
      newMasterKey,
      'NEW_MASTER_KEY, made with `openssl rand -hex 32`',
    );
    await requireServersStopped(db);
    return () =>
      db.transaction().execute(async (transaction) => {
        await requireServersStopped(transaction);
        const accounts = await rewrapKeys(transaction, settings.MASTER_KEY, key);
        return `Rewrapped the keys of ${accounts} accounts. Set MASTER_KEY to the new key; older backups still need the old one.`;
      });
  },

  async 'after-restore'(context) {
    await requireServersStopped(context.db);
    return async () => {
      const { accounts, erasures } = await settleRestore(context, context.now());
      return `Started a new epoch for ${accounts} accounts and repeated ${erasures} erasures. The servers can start.`;
    };
  },
};
