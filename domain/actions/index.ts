import * as z from 'zod';
import { idsIn } from '../ids';
import * as field from '../records/fields';
import { attachmentActions } from './attachments';
import { clientActions } from './clients';
import type { Stamp } from './define';
import { draftActions } from './drafts';
import { entryActions } from './entries';
import { inquiryActions } from './inquiries';
import { meetingActions } from './meetings';
import { moneyActions } from './money';
import { packageHolders, preloadPackages, settlePackages } from './packages';
import { practiceActions } from './practice';
import { seriesActions } from './series';
import type { Workspace } from './workspace';

export { targetOf, type MeetingTarget } from './meeting-target';
export { Refusal, refusalReasons, type RefusalReason } from './refusal';
export { Workspace, type Change, type RowSource } from './workspace';

const definitions = [
  ...clientActions,
  ...meetingActions,
  ...seriesActions,
  ...moneyActions,
  ...entryActions,
  ...attachmentActions,
  ...draftActions,
  ...inquiryActions,
  ...practiceActions,
];
type ActionSchema = (typeof definitions)[number]['schema'];

/** One thing that the user did. It is one Outbox item and one transaction on each side. */
export type Action = z.infer<ActionSchema>;
export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;
export type Item = Stamp & { action: Action };

export const actionSchema: z.ZodType<Action> = z.discriminatedUnion(
  'type',
  definitions.map(({ schema }) => schema) as [ActionSchema, ...ActionSchema[]],
);
export const itemSchema = z.strictObject({ id: field.id, at: field.instant, action: actionSchema });

export const actionTypes = definitions.map(({ type }) => type);

const appliers = new Map(definitions.map(({ type, apply }) => [type, apply]));

/** Fetches in a few queries most of what these items will read. */
export async function preloadFor(rows: Workspace, items: readonly Item[]) {
  const ids = items.flatMap((item) => idsIn(item.action));
  await rows.preload(ids);
  const clientIds = [];
  for (const { action } of items) {
    for (const id of action.type.startsWith('meeting.') ? idsIn(action) : []) {
      const row = await rows.row(id);
      clientIds.push(...(row?.kind === 'client' ? [id] : packageHolders(row)));
    }
  }
  await preloadPackages(rows, clientIds);
}

/** The one function by which device and server change a practice. Throws a Refusal. */
export function applyItem(rows: Workspace, { action, ...stamp }: Item) {
  return rows.step(async () => {
    await appliers.get(action.type)!(rows, action as never, stamp);
    await settlePackages(rows);
  });
}

/** Edits made before access ended are accepted, and erasing always is. */
export const isWithinAccess = ({ at, action }: Omit<Item, 'id'>, accessUntil: number) =>
  at < accessUntil || action.type === 'client.erase' || action.type === 'inquiry.delete';

/** A device whose clock runs ahead must not win every later conflict. */
export const noLaterThan = (item: Item, now: number): Item => ({
  ...item,
  at: Math.min(item.at, now),
});
