import * as z from 'zod';
import { refusalReasons } from '../actions/refusal';
import { limits } from '../limits';
import { kinds, recordSchemas, type SyncedRow } from '../records';
import * as field from '../records/fields';
import { user } from './account';

export const PROTOCOL_HEADER = 'kreslo-protocol';
export const PROTOCOL_VERSION = 1;
export const LONG_POLL_SECONDS = 25;

/** A restore starts a new epoch. Revisions rise through all epochs, one for each row written. */
export type Position = { epoch: number; revision: number };

const cursor = z.string().regex(/^\d{1,15}:\d{1,16}$/);
export const formatCursor = ({ epoch, revision }: Position) => `${epoch}:${revision}`;
export function parseCursor(text: string): Position {
  const [epoch, revision] = text.split(':');
  return { epoch: Number(epoch), revision: Number(revision) };
}

const revision = z.int().min(0);

const rowSchemas = kinds.map((kind) =>
  z.strictObject({
    kind: z.literal(kind),
    id: field.id,
    revision,
    data: recordSchemas[kind].nullable(),
  }),
);
export const syncedRow = z
  .discriminatedUnion('kind', [rowSchemas[0]!, ...rowSchemas.slice(1)])
  .refine((row) => !row.data || row.data.id === row.id) as z.ZodType<SyncedRow>;

export const pullQuery = z.object({
  since: z.union([cursor, z.literal('')]).optional(),
  /** A new device leaves the journal out at first, and fetches it from /sync/journal. */
  journal: z.enum(['include', 'skip']).default('include'),
  /** Seconds to hold the request open while there is nothing new. */
  wait: z.coerce.number<number>().int().min(0).max(LONG_POLL_SECONDS).default(0),
});
export type PullQuery = z.input<typeof pullQuery>;

export const pullReply = z.object({
  cursor,
  more: z.boolean(),
  rows: z.array(syncedRow),
  /** The device's items whose effects lie within this stretch of revisions. */
  receipts: z.array(field.id),
  /** Set, with no rows, when a restore has lost every revision after this one. */
  lostAfter: revision.optional(),
  user,
  serverTime: z.int(),
});
export type PullReply = z.infer<typeof pullReply>;

export const journalQuery = z.object({ upTo: z.coerce.number<number>().pipe(revision) });
/** Newest first; `left` counts the rows still older. */
export const journalReply = z.object({ rows: z.array(syncedRow), left: z.int() });
export type JournalReply = z.infer<typeof journalReply>;

export const pushRequest = z.object({
  epoch: z.int().min(0),
  /** Rises with each push of a device, so that a delayed one can't land after later work. */
  request: z.int().min(1),
  // Items are checked one by one, so that a bad one is refused alone.
  items: z.array(z.looseObject({ id: field.id })).max(limits.pushItems),
});
export type PushRequest = z.infer<typeof pushRequest>;

/** Items are applied in order, up to the first that is refused or made after access ended. */
export const pushReply = z.object({
  applied: z.array(field.id),
  refused: z.object({ id: field.id, reason: z.enum(refusalReasons) }).optional(),
});
export type PushReply = z.infer<typeof pushReply>;

export const OFFER_ROWS = 200;
/** Rows that a restored server lost, as a device last had them in `epoch`. */
export const offerRequest = z.object({
  epoch: z.int().min(0),
  rows: z.array(syncedRow).max(OFFER_ROWS),
});
export type OfferRequest = z.infer<typeof offerRequest>;

export const demoQuery = z.object({
  language: field.language.default('ru'),
  timeZone: field.timeZone.default('Europe/Moscow'),
});
export const demoReply = z.object({ user, rows: z.array(syncedRow) });
export type DemoReply = z.infer<typeof demoReply>;
