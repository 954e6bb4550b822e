import { formatCursor, parseCursor, type PullReply } from '@/domain/api/sync';
import { epochOf, userOf, type Account, type Session } from '../accounts/account';
import type { Core } from '../context';

/** The last revision that survived every restore since a device's epoch. */
function lostAfter({ epochs }: Account, deviceEpoch: number) {
  const restores = epochs.filter(({ epoch }) => epoch > deviceEpoch);
  return restores.length ? Math.min(...restores.map(({ kept }) => kept)) : 0;
}

export const isCurrent = (account: Account, cursor: string | undefined) =>
  cursor === formatCursor({ epoch: epochOf(account), revision: account.revision });

export async function pull(
  core: Core,
  { account, deviceId }: Session,
  cursor: string | undefined,
  skipJournal: boolean,
): Promise<PullReply> {
  const epoch = epochOf(account);
  const since = cursor ? parseCursor(cursor) : { epoch, revision: 0 };
  const serverTime = core.now();
  const empty = {
    more: false,
    rows: [],
    receipts: [],
    user: userOf(account, serverTime),
    serverTime,
  };

  if (since.epoch !== epoch) {
    const kept = lostAfter(account, since.epoch);
    return {
      ...empty,
      lostAfter: kept,
      cursor: formatCursor({ epoch, revision: Math.min(kept, since.revision) }),
    };
  }
  if (since.revision >= account.revision) return { ...empty, cursor: formatCursor(since) };
  const { revision, ...page } = await core.practices.changes(account, {
    since: since.revision,
    deviceId,
    skipJournal,
  });
  return { ...empty, ...page, cursor: formatCursor({ epoch, revision }) };
}
