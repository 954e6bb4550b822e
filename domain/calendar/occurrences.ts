import { occurrenceId } from '../ids';
import { limits } from '../limits';
import type { Meeting, Plan, Rule, Series } from '../records';
import { DAY, plusDays } from '../time/days';
import { instantOf, type Span } from '../time/zones';
import { byStart, newMeeting } from './meetings';

/** A place in a series, before it is made into a meeting. */
export type Place = { series: Series; rule: Rule; slot: number; start: number };

export const END_OF_TIME = Date.parse(limits.lastDay) + DAY;

export const dayOfSlot = (series: Series, rule: Rule, slot: number) =>
  plusDays(series.firstMonday, slot * 7 + rule.dayOffset);

export const startOfSlot = (series: Series, rule: Rule, slot: number) =>
  instantOf({ day: dayOfSlot(series, rule, slot), minutes: rule.minutes }, series.timeZone);

/** The first slot on the rule's beat that is not before `slot`. It may lie past the rule's end. */
export const nextBeat = (
  { firstSlot, interval }: Pick<Rule, 'firstSlot' | 'interval'>,
  slot: number,
) => firstSlot + Math.max(0, Math.ceil((slot - firstSlot) / interval)) * interval;

export const lastSlotOf = (rule: Rule) => rule.lastSlot ?? Infinity;

export function placeAt(series: Series, slot: number): Place | undefined {
  const rule = series.rules.find(
    (each) => nextBeat(each, slot) === slot && slot <= lastSlotOf(each),
  );
  return rule && { series, rule, slot, start: startOfSlot(series, rule, slot) };
}

/** The places that start within a span, in slot order. Only those dates are expanded. */
export function* placesIn(
  series: Series,
  span: Span,
  suits?: (plan: Plan) => boolean,
): Generator<Place> {
  const end = Math.min(span.end, END_OF_TIME);
  const daysIn = (span.start - Date.parse(series.firstMonday)) / DAY;
  for (const rule of series.rules) {
    if (suits && !suits(rule.plan)) continue;
    // Two days of slack cover the time of day and any zone's distance from UTC.
    const earliest = nextBeat(rule, Math.ceil((daysIn - rule.dayOffset - 2) / 7));
    for (let slot = earliest; slot <= lastSlotOf(rule); slot += rule.interval) {
      const start = startOfSlot(series, rule, slot);
      if (start >= end) break;
      if (start >= span.start) yield { series, rule, slot, start };
    }
  }
}

export const placesFrom = (series: Series, start: number, suits?: (plan: Plan) => boolean) =>
  placesIn(series, { start, end: END_OF_TIME }, suits);

export function firstPlaceFrom(series: Series, start: number): Place | undefined {
  return placesFrom(series, start).next().value;
}

export const meetingAt = ({ series, rule, slot, start }: Place): Meeting => ({
  ...newMeeting(occurrenceId(series.id, slot), start, rule.plan, series.createdAt),
  occurrence: { seriesId: series.id, slot },
});

export function occurrenceAt(series: Series, slot: number) {
  const place = placeAt(series, slot);
  return place && meetingAt(place);
}

/** Tells the places for which none of `stored` stands. */
export function unsavedAmong(stored: readonly Meeting[]) {
  const taken = new Set(
    stored.map(({ occurrence }) => `${occurrence?.seriesId}/${occurrence?.slot}`),
  );
  return ({ series, slot }: Place) => !taken.has(`${series.id}/${slot}`);
}

/** The occurrences in a span for which none of `stored` stands. */
export function unsavedOccurrences(
  series: readonly Series[],
  stored: readonly Meeting[],
  span: Span,
) {
  return series
    .flatMap((each) => [...placesIn(each, span)])
    .filter(unsavedAmong(stored))
    .map(meetingAt);
}

/** The first `count` unsaved occurrences of each series from a moment on, in order of time. */
export function nextUnsaved(
  series: readonly Series[],
  stored: readonly Meeting[],
  { from, count, suits }: { from: number; count: number; suits: (plan: Plan) => boolean },
) {
  const isUnsaved = unsavedAmong(stored);
  const firstOf = (each: Series) => {
    const found: Meeting[] = [];
    for (const place of placesFrom(each, from, suits)) {
      if (found.length === count) break;
      if (isUnsaved(place)) found.push(meetingAt(place));
    }
    return found;
  };
  return series.flatMap(firstOf).sort(byStart);
}
