import { MemoryRows } from '@/domain/actions/memory-rows';
import type { Device } from '@/domain/api/account';
import { journalKinds, type Kind } from '@/domain/records';
import {
  epochOf,
  firstRevisionOf,
  type Account,
  type AccountStore,
  type SignIn,
  type StoredCode,
} from '@/server/accounts/account';
import type { ItemReceipt, PracticeStore, StoredRow } from '@/server/sync/practice-store';
import { eraseAgain } from '@/server/sync/practice-writer';
import { createWatchers } from '@/server/sync/wakeups';

type Practice = { account: Account; rows: Map<string, StoredRow>; receipts: ItemReceipt[] };
type StoredDevice = SignIn & Pick<Device, 'state' | 'lastSeenAt'> & { lastRequest: number };

/** Accounts and practices in memory, behind the interfaces that PostgreSQL fills in the product. */
export function createMemoryStorage({ pageRows = 500 } = {}) {
  let practices = new Map<string, Practice>();
  let devices = new Map<string, StoredDevice>();
  const erasures: { accountId: string; rows: { kind: Kind; id: string }[] }[] = [];
  const codes = new Map<string, StoredCode>();
  const hits = new Map<string, { count: number; resetAt: number }>();
  const watchers = createWatchers();
  let queue: Promise<unknown> = Promise.resolve();

  const findAccount = (matches: (account: Account) => boolean) =>
    structuredClone([...practices.values()].find(({ account }) => matches(account))?.account);
  const rowsOf = ({ id }: Account, wanted: (row: StoredRow) => boolean) =>
    [...practices.get(id)!.rows.values()]
      .filter(wanted)
      .map(({ writtenAt: _, ...row }) => row)
      .sort((a, b) => a.revision - b.revision);

  const accounts: AccountStore = {
    async hit(key, windowMs, now) {
      if ((hits.get(key)?.resetAt ?? 0) <= now)
        hits.set(key, { count: 0, resetAt: now + windowMs });
      return ++hits.get(key)!.count;
    },
    forgetHits: async (key) => void hits.delete(key),
    saveCode: async (code, unlessSentAfter) =>
      (codes.get(code.key)?.sentAt ?? 0) <= unlessSentAfter && Boolean(codes.set(code.key, code)),
    async tryCode(key) {
      const code = codes.get(key);
      return code && { ...code, tries: ++code.tries };
    },
    deleteCode: async (key, digest) => codes.get(key)?.digest === digest && codes.delete(key),
    findByEmail: async (email) => findAccount((account) => account.email === email),
    async create(account, openingRows) {
      if (findAccount(({ id, email }) => id === account.id || email === account.email))
        return false;
      const rows = openingRows.map(
        (row) => [row.id, { ...row, revision: ++account.revision, writtenAt: 0 }] as const,
      );
      practices.set(account.id, { account, rows: new Map(rows), receipts: [] });
      return true;
    },
    async signIn(device, now) {
      const key = device.accountId + device.id;
      devices.set(key, {
        ...device,
        state: 'active',
        lastSeenAt: now,
        lastRequest: devices.get(key)?.lastRequest ?? 0,
      });
    },
    async findSession(tokenDigest) {
      const device = [...devices.values()].find(
        (each) => each.tokenDigest === tokenDigest && each.state === 'active',
      );
      return (
        device && {
          account: findAccount(({ id }) => id === device.accountId)!,
          deviceId: device.id,
          lastSeenAt: device.lastSeenAt,
        }
      );
    },
    updateDevice: async ({ account, deviceId }, fields) =>
      void Object.assign(devices.get(account.id + deviceId)!, fields),
  };

  const store: PracticeStore = {
    transact({ id }, work) {
      const result = queue.then(async () => {
        const { account, rows, receipts } = practices.get(id)!;
        const source = new MemoryRows(rows.values());
        const onCommit: (() => void)[] = [];
        const claim = (granted: boolean, write: () => void) =>
          granted && Boolean(onCommit.push(write));
        const outcome = await work({
          head: structuredClone(account),
          byIds: (ids) => source.byIds(ids),
          linkedTo: (kind, ids) => source.linkedTo(kind, ids),
          async claimRequest(deviceId, request) {
            const device = devices.get(id + deviceId)!;
            return claim(device.lastRequest < request, () => (device.lastRequest = request));
          },
          claimSlug: async (slug) =>
            claim(
              !findAccount((other) => other.slug === slug && other.id !== id),
              () => (account.slug = slug),
            ),
          receipted: async (itemIds) =>
            itemIds.filter((itemId) => receipts.some((receipt) => receipt.itemId === itemId)),
          writtenAt: async (ids) =>
            new Map(ids.map((rowId) => [rowId, rows.get(rowId)?.writtenAt ?? 0])),
          withFiles: async () => [],
          noteErasure: async (erased) => void erasures.push({ accountId: id, rows: erased }),
          async save(written, newReceipts, revision) {
            onCommit.push(() => {
              for (const row of written) rows.set(row.id, row);
              receipts.push(...newReceipts);
              account.revision = revision;
              watchers.wake(id);
            });
          },
        });
        for (const write of onCommit) write();
        return outcome;
      });
      queue = result.catch(() => {});
      return result;
    },

    async changes(account, { since, deviceId, skipJournal }) {
      const practice = practices.get(account.id)!;
      const all = rowsOf(
        account,
        (row) => row.revision > since && !(skipJournal && journalKinds.includes(row.kind)),
      );
      const rows = all.slice(0, pageRows);
      const more = all.length > rows.length;
      const revision = more ? rows.at(-1)!.revision : practice.account.revision;
      const receipts = practice.receipts.filter(
        (each) => each.deviceId === deviceId && each.revision > since && each.revision <= revision,
      );
      return { rows, more, revision, receipts: receipts.map(({ itemId }) => itemId) };
    },

    async journal(account, upTo) {
      const all = rowsOf(
        account,
        (row) => row.revision <= upTo && journalKinds.includes(row.kind),
      ).reverse();
      return { rows: all.slice(0, pageRows), left: Math.max(0, all.length - pageRows) };
    },
  };

  const backUp = () => structuredClone({ practices, devices });

  async function restore(backup: ReturnType<typeof backUp>, now: number) {
    ({ practices, devices } = structuredClone(backup));
    for (const device of devices.values()) device.state = 'signed_out';
    for (const { account } of practices.values()) {
      const epoch = Math.max(now, epochOf(account) + 1);
      account.epochs.push({ epoch, kept: account.revision });
      account.revision = firstRevisionOf(epoch);
      for (const { accountId, rows } of erasures) {
        if (accountId === account.id) await eraseAgain({ practices: store }, account, rows, now);
      }
    }
  }

  return {
    accounts,
    practices: store,
    watch: watchers.watch,
    backUp,
    restore,
    practiceOf: (accountId: string) => practices.get(accountId)!,
  };
}
