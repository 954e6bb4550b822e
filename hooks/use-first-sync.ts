import { readLocals } from '@/lib/db/locals';
import { useLiveDevice } from './use-live';

/** A new device gets the journal last. Until then, nothing may be concluded from an entry's absence. */
export function useFirstSync() {
  const { cursor, backfill } =
    useLiveDevice(readLocals<'cursor' | 'backfill'>, 'cursor', 'backfill').data ?? {};
  return {
    finished: Boolean(cursor) && !backfill,
    share: backfill?.left ? backfill.done / (backfill.done + backfill.left) : null,
  };
}
