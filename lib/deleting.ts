import { create } from 'zustand';
import type { Action } from '@/domain/actions';
import { readLocals, updateLocal, writeLocals } from './db/locals';
import type { Device } from './device';
import { closeToast, showProblem, showToast } from './feedback';
import { i18n } from './i18n';
import { useSession } from './session/state';
import { enqueue } from './sync/outbox';

/** The ids that screens leave out while their deletion can still be undone. */
export const useDeleting = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Queues the deletion of `id`, or with no id all that were waiting when the app was closed. */
export const queueDeletions = (device: Device, id?: string) =>
  device.db.write(async (tx) => {
    const isDue = (deletion: { action: { id: string } }) => !id || deletion.action.id === id;
    const { deletions } = await readLocals(tx, 'deletions');
    if (!deletions.some(isDue)) return;
    for (const { action, at } of deletions.filter(isDue)) await enqueue(tx, device, action, at);
    writeLocals(tx, { deletions: deletions.filter((deletion) => !isDue(deletion)) });
  });

/** A delete can't be taken back once queued, so it waits on the device until its undo has lapsed. */
export async function deleteWithUndo(action: Action & { id: string }, text: string) {
  const { device, work } = useSession.getState().practice!;
  const { db, clock } = device;
  const show = () =>
    useDeleting.setState(({ ids }) => ({ ids: ids.filter((id) => id !== action.id) }));
  const undo = () =>
    db
      .write((tx) =>
        updateLocal(tx, 'deletions', (all) => all.filter((each) => each.action.id !== action.id)),
      )
      .then(show);

  await db.write((tx) => updateLocal(tx, 'deletions', (all) => [...all, { action, at: clock() }]));
  useDeleting.setState(({ ids }) => ({ ids: [...ids, action.id] }));
  showToast({
    text,
    action: { label: i18n.t('common.undo'), run: undo },
    onLapse: () =>
      queueDeletions(device, action.id).then(work?.afterEdit, (error: unknown) => {
        show();
        showProblem(error);
      }),
  });
}

/** Ends the wait now. The store then answers every later read without what was deleted. */
export const stopOfferingUndo = () => closeToast({ lapsed: true });
