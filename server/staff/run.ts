import { parseArgs } from 'node:util';
import { email } from '@/domain/records/fields';
import type { Account } from '../accounts/account';
import { findAccount } from '../accounts/pg-accounts';
import { awaitsAfterRestore } from '../db/restore-mark';
import { SetupError } from '../settings';
import { accountCommands } from './account-commands';
import type { StaffContext, StaffRequest } from './command';
import { appendToLog } from './log';
import { serverCommands } from './server-commands';

export const USAGE = `Usage: STAFF_SECRET=… npm run staff -- COMMAND --as NAME --reason "why"

  show EMAIL                 dates, devices and record counts
  grant-access EMAIL DAYS
  grant-credits EMAIL COUNT
  sign-out EMAIL             every device; unsent notes stay on them
  add-staff NAME             the first member needs no --as and no secret
  remove-staff NAME
  log                        print the staff log
  verify-log                 detect a changed or removed line
  rotate-key                 to NEW_MASTER_KEY, with the servers stopped
  after-restore              once a backup is restored, with the servers stopped
`;

const commands = new Map(Object.entries({ ...accountCommands, ...serverCommands }));
const oneLine = (text = '') =>
  text
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim()
    .slice(0, 500);

/** Null when there is nothing to do but print the usage. */
export function parseStaffRequest(
  args: string[],
  environment: Record<string, string | undefined>,
): StaffRequest | null {
  const options = {
    as: { type: 'string' },
    reason: { type: 'string' },
    help: { type: 'boolean' },
  } as const;
  try {
    const {
      values,
      positionals: [command, ...operands],
    } = parseArgs({ args, options, allowPositionals: true });
    if (!command || values.help) return null;
    return {
      command: oneLine(command),
      operands: operands.map(oneLine),
      staff: oneLine(values.as),
      reason: oneLine(values.reason),
      secret: environment.STAFF_SECRET ?? '',
      newMasterKey: environment.NEW_MASTER_KEY,
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function prepare(context: StaffContext, request: StaffRequest, account?: Account) {
  const staff = await context.db.selectFrom('staff').selectAll().execute();
  const digest = context.keyring.digest(`${request.staff} ${request.secret}`);
  const isFirst = !staff.length && request.command === 'add-staff';
  if (
    !isFirst &&
    !staff.some(
      (member) => member.active && member.name === request.staff && member.secretDigest === digest,
    )
  ) {
    throw new SetupError('unknown staff name (--as) or wrong STAFF_SECRET');
  }
  if (!request.reason) throw new SetupError('every action needs a --reason');
  const command = commands.get(request.command);
  if (!command) throw new SetupError('unknown command; --help lists them');
  const settlesRestore = isFirst || request.command === 'after-restore';
  if (!settlesRestore && (await awaitsAfterRestore(context.db)))
    throw new SetupError('this database was restored from a backup; run after-restore first');
  return command(context, { ...request, account });
}

export async function runStaffRequest(context: StaffContext, request: StaffRequest) {
  const { command, operands, staff, reason } = request;
  const address = email.safeParse(operands[0]).data;
  const account = address
    ? await findAccount(context, 'emailDigest', context.keyring.digest(address))
    : undefined;
  const log = (allowed: boolean, details: string) =>
    appendToLog(context, {
      at: context.now(),
      staff,
      action: command.replaceAll('-', '_'),
      accountId: account?.id ?? null,
      details,
      reason,
      allowed,
    });

  const work = await prepare(context, request, account).catch(async (error: unknown) => {
    if (!(error instanceof SetupError)) throw error;
    await log(false, error.message);
    throw new SetupError(`Refused: ${error.message}. Nothing was changed.`);
  });
  await log(true, operands.slice(address ? 1 : 0).join(' '));
  return work();
}
