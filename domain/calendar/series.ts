import { sumOf } from '../collections';
import type { Plan, Repeat, Rule, Series, SeriesEnd } from '../records';
import { daysBetween, mondayOf, weekdayOf } from '../time/days';
import { wallTime } from '../time/zones';
import { dayOfSlot, firstPlaceFrom, lastSlotOf, nextBeat } from './occurrences';

const lengthOf = (rule: Rule) => (lastSlotOf(rule) - rule.firstSlot) / rule.interval + 1;

/** Infinity for a series with no end. */
export const countOf = (rules: readonly Rule[]) => sumOf(rules, lengthOf);

function rulesBefore(rules: readonly Rule[], slot: number): Rule[] {
  return rules
    .filter((rule) => rule.firstSlot < slot)
    .map((rule) => ({
      ...rule,
      lastSlot: Math.min(lastSlotOf(rule), nextBeat(rule, slot) - rule.interval),
    }));
}

export function rulesFrom(rules: readonly Rule[], slot: number): Rule[] {
  return rules
    .map((rule) => ({ ...rule, firstSlot: nextBeat(rule, slot) }))
    .filter((rule) => rule.firstSlot <= lastSlotOf(rule));
}

/** Splits the series at a slot and rewrites, or with null removes, each rule from there on. */
export function rewriteFrom(
  series: Series,
  slot: number,
  rewrite: (rule: Rule) => Rule | null,
): Series {
  const tail = rulesFrom(series.rules, slot).map(rewrite);
  const rules = [...rulesBefore(series.rules, slot), ...tail.filter((rule) => rule !== null)];
  const last = rules.at(-1);
  if (!last || last.lastSlot === null) return { ...series, rules };
  const lastDay = dayOfSlot(series, last, last.lastSlot);
  const endMoved = tail.includes(null) || (series.end.by === 'date' && lastDay > series.end.until);
  return { ...series, rules, end: endMoved ? { by: 'date', until: lastDay } : series.end };
}

function endedBy(series: Series, end: SeriesEnd): Series {
  let left = end.by === 'count' ? end.count : Infinity;
  const rules = series.rules.flatMap((rule) => {
    if (end.by === 'never') return [rule];
    const stopSlot =
      end.by === 'date'
        ? Math.floor((daysBetween(series.firstMonday, end.until) - rule.dayOffset) / 7) + 1
        : rule.firstSlot + left * rule.interval;
    const kept = rulesBefore([rule], stopSlot);
    left -= countOf(kept);
    return kept;
  });
  return { ...series, rules, end };
}

export function newSeries(
  id: string,
  start: number,
  plan: Plan,
  repeat: Repeat,
  at: number,
): Series {
  const { interval, end, timeZone } = repeat;
  const { day, minutes } = wallTime(start, timeZone);
  const rule = { firstSlot: 0, lastSlot: null, interval, dayOffset: weekdayOf(day), minutes, plan };
  return endedBy(
    { id, firstMonday: mondayOf(day), timeZone, rules: [rule], end, createdAt: at },
    end,
  );
}

/** Puts consecutive rules on one beat that starts with the first of them. */
function onBeat(rules: readonly Rule[], interval: number) {
  const beat = { firstSlot: rules[0]?.firstSlot ?? 0, interval };
  return rules.flatMap((rule, index) => {
    const open = { ...rule, interval, firstSlot: nextBeat(beat, rule.firstSlot), lastSlot: null };
    const next = rules[index + 1];
    if (!next) return [open];
    const weeksMovedBack = Math.max(0, Math.floor((rule.dayOffset - next.dayOffset) / 7));
    return rulesBefore([open], next.firstSlot - weeksMovedBack);
  });
}

/** A new interval or a later end adds meetings only after `now`: the past is not invented. */
export function withRhythm(
  series: Series,
  fromSlot: number,
  { interval, end = series.end }: { interval?: number; end?: SeriesEnd },
  now: number,
): Series {
  const last = series.rules.at(-1);
  const open = {
    ...series,
    rules: series.rules.map((rule) => (rule === last ? { ...rule, lastSlot: null } : rule)),
  };
  const pivot = Math.max(fromSlot, firstPlaceFrom(open, now)?.slot ?? fromSlot);
  const tail = rulesFrom(open.rules, pivot);
  const rules = [
    ...rulesBefore(series.rules, pivot),
    ...(interval ? onBeat(tail, interval) : tail),
  ];
  return endedBy({ ...series, rules }, end);
}
