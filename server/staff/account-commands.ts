import * as z from 'zod';
import { DAY } from '@/domain/time/days';
import { userOf, type Account } from '../accounts/account';
import { withEntitlements } from '../credits/ledger';
import { SetupError } from '../settings';
import { announce } from '../sync/wakeups';
import { operand, type Command, type StaffContext } from './command';

const wholeNumber = (most: number) => z.coerce.number().int().min(1).max(most);
export const moment = (at: number) =>
  `${new Date(at).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

const onAccount =
  (
    prepare: (context: StaffContext, account: Account, amount?: string) => () => Promise<string>,
  ): Command =>
  async (context, { account, operands }) => {
    if (!account) throw new SetupError('no account has that address');
    return prepare(context, account, operands[1]);
  };

async function describe({ db, now }: StaffContext, account: Account) {
  const user = userOf(account, now());
  const devices = await db
    .selectFrom('devices')
    .selectAll()
    .where('accountId', '=', account.id)
    .orderBy('lastSeenAt', 'desc')
    .execute();
  const counts = await db
    .selectFrom('records')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .where('accountId', '=', account.id)
    .where('content', 'is not', null)
    .groupBy('kind')
    .orderBy('kind')
    .execute();
  return [
    `Account  ${account.id}`,
    `Created  ${moment(account.createdAt)}`,
    `Access   until ${moment(user.accessUntil)}`,
    `Credits  ${user.creditsMonthly} monthly (reset ${moment(user.creditsMonthlyResetAt)}), ${user.creditsPurchased} purchased`,
    `Records  ${counts.map(({ kind, count }) => `${kind} ${count}`).join(', ')}`,
    ...devices.map(
      ({ id, platform, state, lastSeenAt }) =>
        `Device   ${id} ${platform}, ${state}, seen ${moment(lastSeenAt)}`,
    ),
  ].join('\n');
}

export const accountCommands: Record<string, Command> = {
  show: onAccount((context, account) => () => describe(context, account)),

  'grant-access': onAccount((context, account, amount) => {
    const days = operand(wholeNumber(3650), amount, 'a number of days from 1 to 3650');
    return () =>
      withEntitlements(context, account.id, async ({ state, accessFrom, setAccessUntil }) => {
        await setAccessUntil(accessFrom + days * DAY);
        return `Access now lasts until ${moment(state.accessUntil)}.`;
      });
  }),

  'grant-credits': onAccount((context, account, amount) => {
    const credits = operand(wholeNumber(1000), amount, 'a number of credits from 1 to 1000');
    return () =>
      withEntitlements(context, account.id, async ({ state, changeCredits }) => {
        await changeCredits('creditsPurchased', credits, 'granted by staff');
        return `The account now has ${state.creditsPurchased} purchased credits.`;
      });
  }),

  'sign-out': onAccount(({ db }, account) => async () => {
    const { numUpdatedRows } = await db
      .updateTable('devices')
      .set({ state: 'signed_out' })
      .where('accountId', '=', account.id)
      .where('state', '=', 'active')
      .executeTakeFirst();
    await announce(db, account.id);
    return `Devices signed out: ${numUpdatedRows}. They keep their unsent notes.`;
  }),
};
