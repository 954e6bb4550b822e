import { Workspace, type Change } from '@/domain/actions';
import { eraseClient, eraseEntries } from '@/domain/actions/clients';
import type { Kind } from '@/domain/records';
import type { Account } from '../accounts/account';
import type { Core } from '../context';
import type { ItemReceipt, PracticeTransaction, StoredRow } from './practice-store';

/** Numbers the changes made in one transaction, and saves them together. */
export class PracticeWriter {
  readonly rows: Workspace;
  private revision: number;
  private readonly changed = new Map<string, StoredRow>();
  private readonly receipts: ItemReceipt[] = [];

  constructor(readonly transaction: PracticeTransaction) {
    this.rows = new Workspace(transaction);
    this.revision = transaction.head.revision;
  }

  add(changes: Change[], writtenAt?: (id: string) => number) {
    for (const { after } of changes) {
      const revision = ++this.revision;
      this.changed.set(after.id, {
        ...after,
        revision,
        writtenAt: writtenAt?.(after.id) ?? revision,
      });
    }
  }

  /** Changes that repair a restore are nobody's new work, so a later lost version still beats them. */
  async addAsOld(changes: Change[], offeredAt = new Map<string, number>()) {
    const stored = await this.transaction.writtenAt(changes.map(({ after }) => after.id));
    this.add(changes, (id) => Math.max(stored.get(id) ?? 0, offeredAt.get(id) ?? 0));
  }

  addReceipt(itemId: string, deviceId: string) {
    this.receipts.push({ itemId, deviceId, revision: ++this.revision });
  }

  async save() {
    if (this.revision === this.transaction.head.revision) return;
    await this.transaction.save([...this.changed.values()], this.receipts, this.revision);
  }
}

export const writePractice = <T>(
  { practices }: Pick<Core, 'practices'>,
  account: Account,
  work: (writer: PracticeWriter) => Promise<T>,
) =>
  practices.transact(account, async (transaction) => {
    const writer = new PracticeWriter(transaction);
    const result = await work(writer);
    await writer.save();
    return result;
  });

/** A change that the server makes by itself. Returns whether anything changed. */
export const changePractice = (
  core: Pick<Core, 'practices'>,
  account: Account,
  change: (rows: Workspace) => Promise<void>,
) =>
  writePractice(core, account, async (writer) => {
    const changes = await writer.rows.step(() => change(writer.rows));
    writer.add(changes);
    return changes.length > 0;
  });

export const repairPractice = (
  core: Pick<Core, 'practices'>,
  account: Account,
  change: (rows: Workspace) => Promise<void>,
) =>
  writePractice(core, account, async (writer) =>
    writer.addAsOld(await writer.rows.step(() => change(writer.rows))),
  );

/** Repeats, on a restored practice, an erasure that its backup may not have known. */
export const eraseAgain = (
  core: Pick<Core, 'practices'>,
  account: Account,
  erased: { kind: Kind; id: string }[],
  now: number,
) =>
  repairPractice(core, account, async (rows) => {
    await rows.preload(erased.map(({ id }) => id));
    await eraseEntries(
      rows,
      erased.flatMap(({ kind, id }) => (kind === 'entry' ? [id] : [])),
    );
    for (const { kind, id } of erased) {
      if (kind === 'client') await eraseClient(rows, id, now);
      // A first meeting can be a series on one side of a restore and a single one on the other.
      else await rows.remove((await rows.row(id))?.kind ?? kind, id);
    }
  });
