import type { TFunction } from 'i18next';
import { sql } from 'kysely';
import { byId } from '@/domain/collections';
import type { Language } from '@/domain/records';
import { DAY, yearOf, yearRange } from '@/domain/time/days';
import { dayAt, spanOfDays } from '@/domain/time/zones';
import { query } from '../db/schema';
import type { Device } from '../device';
import { formatsFor } from '../i18n/formats';
import { namingFor } from '../i18n/naming';
import { readClients } from '../queries/clients';
import { meetingsIn } from '../queries/meetings';

export type ExportWording = { t: TFunction; language: Language; timeZone: string };
export type Source = Awaited<ReturnType<typeof openSource>>;
export type ExportFile = { name: string; parts: AsyncIterable<string> };

/** Reads a practice a year at a time, so that an export's memory doesn't grow with it. */
export async function openSource({ db, clock }: Device, { t, language, timeZone }: ExportWording) {
  const now = clock();
  const dated = await db.read((reader) =>
    reader.first(
      query
        .selectFrom('records')
        .select([sql<number | null>`min(at)`.as('first'), sql<number | null>`max(at)`.as('last')])
        .where('kind', 'in', ['meeting', 'series', 'expense'])
        .where('at', 'is not', null),
    ),
  );
  // A series with no end is written out to the end of next year.
  const [first, last] = [
    Math.min(dated?.first ?? now, now) - DAY,
    Math.max((dated?.last ?? 0) + DAY, now + 365 * DAY),
  ].map((at) => yearOf(dayAt(at, timeZone))) as [number, number];

  return {
    db,
    t,
    now,
    timeZone,
    format: formatsFor(language, timeZone),
    name: namingFor(t, false),
    people: byId(await db.read(readClients)),
    async *years() {
      for (let year = first; year <= last; year++) {
        const days = yearRange(year);
        yield {
          days,
          meetings: await db.read((reader) => meetingsIn(reader, spanOfDays(days, timeZone))),
        };
      }
    },
  };
}
