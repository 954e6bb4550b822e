import { DAY, MINUTE, plusDays, type Day, type DayRange } from './days';

/** What a clock and a calendar on the wall show; `minutes` count from midnight. */
export type WallTime = { day: Day; minutes: number };
/** Epoch milliseconds; the end is left out. */
export type Span = { start: number; end: number };

const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

function zoneNamed(timeZone: string) {
  const name = timeZone.toLowerCase();
  let zone = zones.get(name);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(name, (zone = { format, offsets: new Map() }));
  }
  return zone;
}

// Reads plain `format` output: the zone libraries need offset names, which Hermes lacks.
function measureOffset(wholeMinute: number, timeZone: string) {
  const { format, offsets } = zoneNamed(timeZone);
  let offset = offsets.get(wholeMinute);
  if (offset === undefined) {
    const [month, day, year, hour, minute] = format.format(wholeMinute).match(/\d+/g)!.map(Number);
    offset = Date.UTC(year!, month! - 1, day, hour! % 24, minute) - wholeMinute;
    offsets.set(wholeMinute, offset);
  }
  return offset;
}

export function zoneOffset(instant: number, timeZone: string) {
  const midnight = Math.floor(instant / DAY) * DAY;
  const offset = measureOffset(midnight, timeZone);
  const clocksChange = offset !== measureOffset(midnight + DAY, timeZone);
  return clocksChange ? measureOffset(Math.floor(instant / MINUTE) * MINUTE, timeZone) : offset;
}

export function isTimeZone(name: string) {
  try {
    return Boolean(zoneNamed(name));
  } catch {
    return false;
  }
}

export function wallTime(instant: number, timeZone: string): WallTime {
  const shifted = new Date(instant + zoneOffset(instant, timeZone));
  return {
    day: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export const dayAt = (instant: number, timeZone: string) => wallTime(instant, timeZone).day;

/** As in RFC 5545, a repeated time means its first pass and a skipped one uses the old offset. */
export function instantOf({ day, minutes }: WallTime, timeZone: string) {
  const wall = Date.parse(day) + minutes * MINUTE;
  const before = zoneOffset(wall - DAY, timeZone);
  const after = zoneOffset(wall + DAY, timeZone);
  const fits = (offset: number) => zoneOffset(wall - offset, timeZone) === offset;
  return wall - (before === after || fits(before) || !fits(after) ? before : after);
}

export const startOfDay = (day: Day, timeZone: string) => instantOf({ day, minutes: 0 }, timeZone);

export const spanOfDays = ({ from, to }: DayRange, timeZone: string): Span => ({
  start: startOfDay(from, timeZone),
  end: startOfDay(plusDays(to, 1), timeZone),
});
