import { createMemoryServer } from '@/dev/stand-ins/memory-server';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { openingRows } from '@/domain/records';
import { newAccount } from '@/server/accounts/account';
import { apiOver } from './wire';

export const TIME_ZONE = 'Europe/Moscow';
export const START = Date.parse('2027-03-10T09:00:00Z');
const TRIAL_DAYS = 14;

/** The real routes over memory, reached with no socket, on a clock that only its owner moves. */
export function createServer({ pageRows, alterTransaction = (transaction) => transaction } = {}) {
  const storage = createMemoryStorage({ pageRows });
  const clock = { now: START };
  let failsCommit = false;
  let code;

  const transact = (account, work) =>
    storage.practices.transact(account, async (transaction) => {
      const result = await work(alterTransaction(transaction));
      if (failsCommit) throw new Error('The commit failed');
      return result;
    });
  const { app, ...controls } = createMemoryServer({
    storage: { ...storage, practices: { ...storage.practices, transact } },
    now: () => clock.now,
    sendMail: async ({ text }) => void ([code] = /\d{6}/.exec(text)),
  });
  const handle = (request) => app.inject(request);
  const guest = apiOver(handle);

  return {
    ...controls,
    storage,
    clock,
    handle,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),

    handleWithoutCommit(request) {
      failsCommit = true;
      return handle(request).finally(() => (failsCommit = false));
    },

    /** Signing up would give the page a random address, and a run must repeat exactly. */
    async openAccount(id, slug) {
      const account = { ...newAccount(id, `${slug}@example.org`, TRIAL_DAYS, clock.now), slug };
      await storage.accounts.create(
        account,
        openingRows({ timeZone: TIME_ZONE, slug, language: 'ru' }),
      );
      return { id, email: account.email };
    },

    async signIn(email, deviceId) {
      await guest.requestCode({ email });
      return guest.verify({ email, code, deviceId });
    },
  };
}
