import { recoverRows } from '@/domain/actions/recovery';
import { ApiError } from '@/domain/api/errors';
import type { OfferRequest } from '@/domain/api/sync';
import { derivedId, PAGE_ID } from '@/domain/ids';
import type { SyncedRow } from '@/domain/records';
import { epochOf, firstRevisionOf, type Account, type Epoch } from '../accounts/account';
import type { Core } from '../context';
import { writePractice, type PracticeWriter } from './practice-writer';

/** More writes than a practice ever makes, yet only ten seconds between two epochs. */
const REVISIONS_IN_AN_EPOCH = 10_000_000;

/** Whether a restore came between two revisions, so that the later may not have seen the earlier. */
function partedByRestore(epochs: Epoch[], deviceEpoch: number, earlier: number, later: number) {
  const restore = epochs.find(
    ({ epoch, kept }) => kept < earlier && earlier < firstRevisionOf(epoch),
  );
  if (restore && later >= firstRevisionOf(restore.epoch)) return true;
  // A second restore can wipe out the record of the first, and then only the distance tells.
  const isForgotten = !epochs.some(({ epoch }) => epoch === deviceEpoch);
  return (isForgotten || restore !== undefined) && later - earlier > REVISIONS_IN_AN_EPOCH;
}

/** Each version is taken once, or a device that comes late would undo what was done to it since. */
async function firstOffers(writer: PracticeWriter, account: Account, lost: SyncedRow[]) {
  const byReceipt = new Map(lost.map((row) => [derivedId(row.id, 'offered', row.revision), row]));
  for (const id of await writer.transaction.receipted([...byReceipt.keys()])) byReceipt.delete(id);
  // Filed under the account, as no device waits for these receipts.
  for (const id of byReceipt.keys()) writer.addReceipt(id, account.id);
  return [...byReceipt.values()];
}

/** Takes back rows that were written after the backup from which the server was restored. */
export function takeOffer(core: Core, account: Account, offer: OfferRequest) {
  return writePractice(core, account, async (writer) => {
    const { transaction, rows } = writer;
    const epoch = epochOf(transaction.head);
    if (offer.epoch >= epoch)
      throw new ApiError('bad_request', 'Nothing was lost since that epoch.');
    // An account that the backup never knew is made anew, and has its trial to get its rows back.
    if (transaction.head.epochs.length === 1 && core.now() >= transaction.head.accessUntil)
      throw new ApiError('access_ended');
    const lost = offer.rows.filter(({ revision }) => revision < firstRevisionOf(epoch));
    const offered = await firstOffers(writer, account, lost);

    const ids = offered.map(({ id }) => id);
    const withFiles = await transaction.withFiles(ids);
    for (const { kind, id, data } of offered) {
      // Without its key, the device that still has the file uploads it again.
      if (kind === 'attachment' && data && !withFiles.includes(id)) data.storageKey = null;
    }

    const writtenAt = await transaction.writtenAt(ids);
    const versions = offered.map((row) => {
      const stored = writtenAt.get(row.id) ?? 0;
      const [earlier, later] = [Math.min(stored, row.revision), Math.max(stored, row.revision)];
      return {
        row,
        isLater: row.revision > stored,
        isParted: partedByRestore(transaction.head.epochs, offer.epoch, earlier, later),
      };
    });
    const changes = await rows.step(async () => {
      await recoverRows(rows, versions, core.now());
      const page = await rows.find('page', PAGE_ID);
      if (page && !(await transaction.claimSlug(page.slug)))
        rows.put('page', { ...page, slug: account.slug });
    });
    // A row that came back unchanged is stamped too, or an older version could then replace it.
    for (const {
      row: { id },
      isLater,
    } of versions) {
      const row = await rows.row(id);
      if (row && isLater) changes.push({ before: row, after: row });
    }
    await writer.addAsOld(changes, new Map(offered.map(({ id, revision }) => [id, revision])));
  });
}
