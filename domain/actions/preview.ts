import { byStart, planOf } from '../calendar/meetings';
import { firstPlaceFrom, occurrenceAt, placesFrom, unsavedAmong } from '../calendar/occurrences';
import { present, sameJson } from '../collections';
import { chargesOf } from '../money/charges';
import type { Meeting, Series } from '../records';
import { applyItem, type Item } from '.';
import type { Workspace } from './workspace';

/** `before` is missing for a meeting that is added, and `after` for one that is taken away. */
export type MeetingChange = { before?: Meeting; after?: Meeting; meeting: Meeting };
/** With `endless`, a series with no end changes too, and only its coming year is listed. */
export type Preview = { changes: MeetingChange[]; endless: boolean };

type Sides<T> = [before: T | null | undefined, after: T | null | undefined];

const WEEKS_A_YEAR = 52;

/** Charges stand for the price, as the list price of a prepaid meeting changes nothing for her. */
const essence = (meeting?: Meeting) =>
  meeting && [
    meeting.start,
    meeting.status,
    { ...planOf(meeting), amount: null, shares: null },
    chargesOf(meeting).map(({ payer, amount, state }) => [payer, amount, state]),
  ];

function changeOf(sides: Sides<Meeting>): MeetingChange[] {
  const [before, after] = sides.map((meeting) => (meeting?.hidden === false ? meeting : undefined));
  return sameJson(essence(before), essence(after))
    ? []
    : [{ before, after, meeting: (after ?? before)! }];
}

/** The slot from which every version only repeats itself, or Infinity if they all end. */
function steadyFrom(versions: Series[], now: number) {
  const rules = versions.flatMap((series) => series.rules);
  if (rules.every(({ lastSlot }) => lastSlot !== null)) return Infinity;
  return Math.max(
    ...rules.map(({ firstSlot, lastSlot }) => (lastSlot === null ? firstSlot : lastSlot + 1)),
    ...versions.map((series) => firstPlaceFrom(series, now)?.slot ?? 0),
  );
}

function previewUnsaved([before, after]: Sides<Series>, stored: Meeting[], now: number): Preview {
  const versions = present([before, after]);
  const steady = steadyFrom(versions, now);
  const isUnsaved = unsavedAmong(stored);
  const slots = new Set<number>();
  for (const series of versions) {
    for (const place of placesFrom(series, 0)) {
      if (place.slot >= steady + WEEKS_A_YEAR) break;
      if (isUnsaved(place)) slots.add(place.slot);
    }
  }
  const changes = [...slots].flatMap((slot) =>
    changeOf([before && occurrenceAt(before, slot), after && occurrenceAt(after, slot)]),
  );
  return { changes, endless: changes.some(({ meeting }) => meeting.occurrence!.slot >= steady) };
}

/** Tries an item in a workspace that is then thrown away, and lists the meetings it would change. */
export async function previewItem(rows: Workspace, item: Item): Promise<Preview> {
  const changes = await applyItem(rows, item);
  const editedSeries = new Map<string, Sides<Series>>();
  for (const { before, after } of changes) {
    if (after.kind === 'series') editedSeries.set(after.id, [before?.data as Series, after.data]);
  }

  // An occurrence that the item stores for the first time was on the calendar already.
  const asUnsaved = async (meeting: Meeting | null) => {
    if (!meeting?.occurrence) return null;
    const { seriesId, slot } = meeting.occurrence;
    const [series] = editedSeries.get(seriesId) ?? [await rows.find('series', seriesId)];
    return series && occurrenceAt(series, slot);
  };

  const preview: Preview = { changes: [], endless: false };
  for (const { before, after } of changes) {
    if (after.kind !== 'meeting') continue;
    const was = before ? (before.data as Meeting) : await asUnsaved(after.data);
    preview.changes.push(...changeOf([was, after.data]));
  }
  for (const [id, sides] of editedSeries) {
    const unsaved = previewUnsaved(sides, await rows.linkedTo('meeting', id), item.at);
    preview.changes.push(...unsaved.changes);
    preview.endless ||= unsaved.endless;
  }
  preview.changes.sort((a, b) => byStart(a.meeting, b.meeting));
  return preview;
}
