import type * as z from 'zod';
import { present, unique } from '../collections';
import { builtInCategoryId } from '../ids';
import { meeting, series, timeOff } from './calendar';
import type { Language } from './fields';
import { attachment, draft, entry } from './journal';
import { builtInCategories, category, expense, prepaidPackage } from './money';
import { client, inquiry } from './people';
import { defaultPage, defaultSettings, dismissal, page, settings } from './practice';

export * from './calendar';
export * from './journal';
export * from './money';
export * from './people';
export * from './practice';
export type { Language } from './fields';

/** Listed so that a record links only to its own kind or an earlier one. */
export const recordSchemas = {
  settings,
  page,
  category,
  client,
  inquiry,
  package: prepaidPackage,
  series,
  meeting,
  timeOff,
  expense,
  dismissal,
  entry,
  attachment,
  draft,
};

export type Kind = keyof typeof recordSchemas;
export type Records = { [K in Kind]: z.infer<(typeof recordSchemas)[K]> };
export const kinds = Object.keys(recordSchemas) as Kind[];

/** The bulk of a practice, which a new device fetches after everything else. */
export const journalKinds: readonly Kind[] = ['entry', 'attachment', 'draft'];

/** A record, or with `data: null` the tombstone of one. */
export type Row = { [K in Kind]: { kind: K; id: string; data: Records[K] | null } }[Kind];
export type SyncedRow = Row & { revision: number };

export const rowOf = <K extends Kind>(kind: K, data: Records[K]) =>
  ({ kind, id: data.id, data }) as Row;

/** The ids by which a row can be found from the rows that it belongs to. */
export function linksOf({ kind, data }: Row): string[] {
  if (!data) return [];
  switch (kind) {
    case 'inquiry':
    case 'package':
      return present([data.clientId]);
    case 'series':
      return unique(data.rules.flatMap((rule) => rule.plan.clientIds));
    case 'meeting':
      return present([...data.clientIds, data.occurrence?.seriesId]);
    case 'expense':
      return [data.categoryId];
    case 'entry':
      return present([data.clientId, data.meetingId, data.copyOf]);
    case 'attachment':
      return [data.entryId];
    case 'draft':
      return unique([data.entryId, ...data.entryIds, ...data.clientIds]);
    default:
      return [];
  }
}

/** What a new account starts with. */
export const openingRows = (account: { timeZone: string; slug: string; language: Language }) => [
  rowOf('settings', defaultSettings(account.timeZone)),
  rowOf('page', defaultPage(account.slug, account.language)),
  ...builtInCategories.map((name) =>
    rowOf('category', { id: builtInCategoryId(name), name, builtIn: name, archived: false }),
  ),
];
