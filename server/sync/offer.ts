import { recoverRows } from '@/domain/actions/recovery';
import { ApiError } from '@/domain/api/errors';
import type { OfferRequest } from '@/domain/api/sync';
import { PAGE_ID } from '@/domain/ids';
import { firstRevisionOf, type Account } from '../accounts/account';
import type { Core } from '../context';
import { writePractice } from './practice-writer';

/** Takes back rows that were written after the backup from which the server was restored. */
export function takeOffer(core: Core, account: Account, offer: OfferRequest) {
  return writePractice(core, account, async (writer) => {
    const { transaction, rows } = writer;
    const restore = transaction.head.epochs.find(({ epoch }) => epoch > offer.epoch);
    if (!restore) throw new ApiError('bad_request', 'Nothing was lost since that epoch.');
    const firstNewRevision = firstRevisionOf(restore.epoch);
    const offered = offer.rows.filter(({ revision }) => revision < firstNewRevision);

    const ids = offered.map(({ id }) => id);
    const withFiles = await transaction.withFiles(ids);
    for (const { kind, id, data } of offered) {
      // Without its key, the device that still has the file uploads it again.
      if (kind === 'attachment' && data && !withFiles.includes(id)) data.storageKey = null;
    }

    const writtenAt = await transaction.writtenAt(ids);
    const changes = await rows.step(async () => {
      await recoverRows(rows, { offered, writtenAt, firstNewRevision, at: core.now() });
      const page = await rows.find('page', PAGE_ID);
      if (page && !(await transaction.claimSlug(page.slug)))
        rows.put('page', { ...page, slug: account.slug });
    });
    // A row that came back unchanged is stamped too, or an older version could then replace it.
    for (const { id, revision } of offered) {
      const row = await rows.row(id);
      if (row && revision > (writtenAt.get(id) ?? 0)) changes.push({ before: row, after: row });
    }
    await writer.addAsOld(changes, new Map(offered.map(({ id, revision }) => [id, revision])));
  });
}
