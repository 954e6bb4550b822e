import {
  applyItem,
  isWithinAccess,
  itemSchema,
  noLaterThan,
  preloadFor,
  Refusal,
  type Item,
} from '@/domain/actions';
import { ApiError } from '@/domain/api/errors';
import type { PushReply, PushRequest } from '@/domain/api/sync';
import { present } from '@/domain/collections';
import { epochOf, type Session } from '../accounts/account';
import type { Core } from '../context';
import { writePractice, type PracticeWriter } from './practice-writer';

async function accept(writer: PracticeWriter, item: Item) {
  const { action } = item;
  const slug = action.type === 'page.update' && action.patch.slug;
  if (slug && !(await writer.transaction.claimSlug(slug))) throw new Refusal('slug_taken');
  const changes = await applyItem(writer.rows, item);
  if (action.type === 'client.erase') {
    const erased = changes.flatMap(({ after: { kind, id, data } }) => (data ? [] : [{ kind, id }]));
    if (erased.length) await writer.transaction.noteErasure(erased);
  }
  writer.add(changes);
}

export function push(core: Core, { account, deviceId }: Session, request: PushRequest) {
  const now = core.now();
  const items = request.items.map((sent) => {
    const item = itemSchema.safeParse(sent).data;
    return item && noLaterThan(item, now);
  });

  return writePractice(core, account, async (writer): Promise<PushReply> => {
    const { transaction } = writer;
    if (request.epoch !== epochOf(transaction.head)) throw new ApiError('pull_first');
    const [claimed, alreadyApplied] = await Promise.all([
      transaction.claimRequest(deviceId, request.request),
      transaction.receipted(request.items.map(({ id }) => id)),
      preloadFor(writer.rows, present(items)),
    ]);
    if (!claimed) throw new ApiError('stale_request');
    const receipted = new Set(alreadyApplied);

    const applied: string[] = [];
    for (const [index, { id }] of request.items.entries()) {
      const item = items[index];
      if (!receipted.has(id)) {
        if (!item) return { applied, refused: { id, reason: 'invalid' } };
        if (!isWithinAccess(item, transaction.head.accessUntil)) {
          if (applied.length) break;
          throw new ApiError('access_ended');
        }
        try {
          await accept(writer, item);
        } catch (error) {
          if (error instanceof Refusal) return { applied, refused: { id, reason: error.reason } };
          throw error;
        }
        writer.addReceipt(id, deviceId);
        receipted.add(id);
      }
      applied.push(id);
    }
    return { applied };
  });
}
