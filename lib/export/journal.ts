import { chunks, groupBy, present } from '@/domain/collections';
import type { Entry } from '@/domain/records';
import { dayAt } from '@/domain/time/zones';
import { ofKind, recordsByIds, recordsLinkedTo } from '../db/records';
import { contextOfEntries, entriesOfClient, entryTime } from '../queries/entries';
import { BYTE_ORDER_MARK, csvDay } from './csv';
import type { ExportFile, Source } from './source';

const ENTRIES_AT_ONCE = 100;

function textOf({ db, t, format, name, timeZone }: Source, entries: Entry[]) {
  return db.read(async (reader) => {
    const ids = entries.map(({ id }) => id);
    const context = await contextOfEntries(reader, entries);
    const attachments = groupBy(
      await recordsLinkedTo(reader, 'attachment', ids),
      ({ entryId }) => entryId,
    );
    const drafts = groupBy(await recordsLinkedTo(reader, 'draft', ids), ({ entryId }) => entryId);
    const blocks = entries.map((entry) => {
      const at = entryTime(entry, context.meetings);
      const heading = entry.isSummary
        ? [t('summary.title')]
        : [
            `${csvDay(dayAt(at, timeZone))} ${format.time(at)}`,
            name.entry(entry, context),
            entry.copyOf && t('conflict.copy'),
          ];
      return present([
        `=== ${present(heading).join(' · ')} ===`,
        entry.tags.length > 0 && `${t('tags.label')}: ${entry.tags.join(', ')}`,
        entry.body,
        attachments.has(entry.id) &&
          `${t('searchGroup.attachment')}: ${attachments
            .get(entry.id)!
            .map((file) => file.name)
            .join(', ')}`,
        ...(drafts.get(entry.id) ?? []).flatMap(({ kind, lines }) => [
          `--- ${t(`analysisKind.${kind}`)} ---`,
          ...lines
            .filter(({ kept }) => kept)
            .map(({ text, quote }) => `${text} ${t('common.quoted', { quote })}`),
        ]),
      ]).join('\n');
    });
    return blocks.map((block) => `${block}\n\n`).join('');
  });
}

/** A name can hold anything; a file's name must be safe on every system. */
const safeName = (name: string) =>
  name
    .replace(/[^\wа-яё -]+/gi, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, 60)
    .trim();

export function journalFiles(source: Source): ExportFile[] {
  const { db, t, people } = source;
  const written = new Set<string>();

  async function* ofClient(id: string, name: string) {
    const { summary, entries } = await db.read((reader) => entriesOfClient(reader, id));
    const oldestFirst = present([summary, ...entries.reverse()]);
    for (const entry of oldestFirst) written.add(entry.id);
    yield `${BYTE_ORDER_MARK}${name}\n\n`;
    for (const some of chunks(oldestFirst, ENTRIES_AT_ONCE)) yield await textOf(source, some);
  }

  async function* theRest() {
    const all = await db.read((reader) =>
      reader.all(ofKind('entry').clearSelect().select('id').orderBy('at')),
    );
    yield `${BYTE_ORDER_MARK}${t('naming.noClient')}\n\n`;
    for (const ids of chunks(
      all.map(({ id }) => id).filter((id) => !written.has(id)),
      ENTRIES_AT_ONCE,
    )) {
      const entries = await db.read((reader) => recordsByIds(reader, 'entry', ids));
      yield await textOf(source, present(ids.map((id) => entries.get(id))));
    }
  }

  // Numbered, so that namesakes get a file each.
  const fileName = (number: number, title: string) =>
    `journal/${`${String(number).padStart(3, '0')} ${safeName(title)}`.trim()}.txt`;
  return [
    ...[...people.values()].map(({ id, name }, index) => ({
      name: fileName(index + 1, name),
      parts: ofClient(id, name),
    })),
    { name: fileName(0, t('naming.noClient')), parts: theRest() },
  ];
}
