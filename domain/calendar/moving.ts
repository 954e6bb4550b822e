import type { Meeting, Rule, Series } from '../records';
import { DAY, daysBetween, mondayOf, weekdayOf } from '../time/days';
import { dayAt, spanOfDays, wallTime } from '../time/zones';
import { dayOfSlot, lastSlotOf, placeAt, placesFrom, placesIn, type Place } from './occurrences';
import { rewriteFrom } from './series';

export type Move = { from: number; to: number };
/** The occurrence at `slot` is moved, and the series follows it from `fromSlot` on. */
type SeriesMove = { fromSlot: number; slot: number; move: Move };

const WEEK = 7 * DAY;

const shifted = (rule: Rule, weeks: number) => ({ ...rule, dayOffset: rule.dayOffset + weeks * 7 });

/** Holds rules back by whole weeks, so that none catches up with the meetings before it. */
function inOrder(series: Series) {
  let lastDay = -Infinity;
  return rewriteFrom(series, 0, (rule) => {
    const behind = lastDay + 1 - (rule.firstSlot * 7 + rule.dayOffset);
    const next = shifted(rule, Math.max(0, Math.ceil(behind / 7)));
    lastDay = lastSlotOf(next) * 7 + next.dayOffset;
    return next;
  });
}

/** How many weeks earlier the occurrences after `slot` can go with none turning past. */
function weeksToSpare(before: Series, retimed: Series, slot: number, now: number) {
  for (const place of placesFrom(before, now)) {
    if (place.slot <= slot) continue;
    return Math.max(0, Math.floor((placeAt(retimed, place.slot)!.start - now) / WEEK));
  }
  return Infinity;
}

/**
 * Repeats the move of one occurrence on its series. Whole weeks of a jump carry along only the
 * occurrences that follow it; earlier ones go by the odd days, to the same weekday and time.
 */
export function moved(series: Series, { fromSlot, slot, move }: SeriesMove, now: number): Series {
  const from = wallTime(move.from, series.timeZone);
  const to = wallTime(move.to, series.timeZone);
  const place = to.day === from.day ? undefined : placeAt(series, slot);
  const origin = place ? dayOfSlot(series, place.rule, slot) : from.day;
  const wholeWeeks = Math.trunc(daysBetween(origin, to.day) / 7);
  const weekendsCrossed = daysBetween(mondayOf(origin), mondayOf(to.day)) / 7 - wholeWeeks;

  const retimed = rewriteFrom(series, fromSlot, (rule) => ({
    ...rule,
    minutes: to.minutes === from.minutes ? rule.minutes : to.minutes,
    dayOffset:
      to.day === from.day
        ? rule.dayOffset
        : (Math.floor(rule.dayOffset / 7) + weekendsCrossed) * 7 + weekdayOf(to.day),
  }));
  const weeks = Math.max(wholeWeeks, -weeksToSpare(series, retimed, slot, now));
  return inOrder(weeks ? rewriteFrom(retimed, slot, (rule) => shifted(rule, weeks)) : retimed);
}

/** Starts, by slot, of the occurrences for which the moved rule's own time would be wrong. */
export function exceptionsToMove(
  before: Series,
  after: Series,
  { slot, move }: SeriesMove,
  stored: readonly Meeting[],
  now: number,
) {
  const starts = new Map<number, number>();
  const dayOf = ({ start }: { start: number }) => dayAt(start, after.timeZone);
  const placeOn = (day: string): Place | undefined =>
    placesIn(after, spanOfDays({ from: day, to: day }, after.timeZone)).next().value;
  const heldSlotOn = new Map(
    stored
      .filter(({ status }) => status === 'held')
      .map((meeting) => [dayOf(meeting), meeting.occurrence!.slot]),
  );

  // A held meeting keeps its day. One that would slide onto it stays, or takes the day left free.
  for (const [day, heldSlot] of heldSlotOn) {
    let free = placeOn(day);
    const was = free && free.slot !== heldSlot && placeAt(before, free.slot);
    if (!was) continue;
    const passed = new Set<number>();
    while (free && heldSlotOn.has(dayOf(free)) && !passed.has(free.slot)) {
      passed.add(free.slot);
      free = placeAt(after, heldSlotOn.get(dayOf(free))!);
    }
    const isTaken = (placeOn(dayOf(was))?.slot ?? was.slot) !== was.slot;
    starts.set(was.slot, isTaken && free ? free.start : was.start);
  }

  // No coming meeting turns past, and no earlier one that has passed comes round again.
  for (const was of placesFrom(before, now - 2 * WEEK)) {
    const start = starts.get(was.slot) ?? placeAt(after, was.slot)?.start ?? was.start;
    const isComing = was.start >= now;
    if (isComing ? start < now : start >= now && was.slot < slot) starts.set(was.slot, was.start);
    else if (isComing && was.slot > slot) break;
  }
  return starts.set(slot, move.to);
}
