import { formatCursor, parseCursor, type PullReply } from '@/domain/api/sync';
import { epochOf, userOf, type Account, type Session } from '../accounts/account';
import type { Core } from '../context';

/**
 * The last revision that survived every restore since a device's epoch. If the backup never knew
 * that epoch, there is no telling what the two still share.
 */
function lostAfter({ epochs }: Account, deviceEpoch: number) {
  if (!epochs.some(({ epoch }) => epoch === deviceEpoch)) return 0;
  return Math.min(...epochs.filter(({ epoch }) => epoch > deviceEpoch).map(({ kept }) => kept));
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
