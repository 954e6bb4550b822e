import fc from 'fast-check';
import { RRule } from 'rrule';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { at, MOSCOW, planFor } from '@/test/domain/actions';
import { derivedId } from '../ids';
import { DAY, HOUR, MINUTE } from '../time/days';
import { END_OF_TIME, placesFrom, placesIn } from './occurrences';
import { newSeries } from './series';

const seriesOf = (start, repeat) => newSeries(derivedId('series'), start, planFor(), repeat, 0);

/**
 * rrule's own zone support depends on the machine's zone, so it expands floating times. Each is
 * then placed by trying every whole-hour offset, with the choices that RFC 5545 prescribes.
 */
function placerFor(timeZone) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const wallOf = (instant) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
  const place = (wall) =>
    [11, 10, 4, 3, 2, 1]
      .map((hours) => wall - hours * HOUR)
      .find((each) => wallOf(each) === wall) ?? place(wall - HOUR) + HOUR;
  return { place, wallOf };
}

const anyRule = fc.record({
  // From 2009, so that Russia's last summer times and its shifts of 2011 and 2014 are crossed.
  week: fc.integer({ min: 0, max: 52 * 20 }),
  weekday: fc.oneof(fc.constant(6), fc.integer({ min: 0, max: 6 })),
  minutes: fc.oneof(fc.constantFrom(0, 90, 120, 150, 180), fc.integer({ min: 0, max: 1439 })),
  interval: fc.integer({ min: 1, max: 4 }),
  by: fc.constantFrom('never', 'count', 'date'),
  length: fc.integer({ min: 1, max: 80 }),
  skippedHours: fc.integer({ min: -100, max: 3000 }),
});

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Sao_Paulo', 'Pacific/Auckland'])('on a machine in %s', (machine) => {
  it.each([MOSCOW, 'Europe/Berlin', 'Asia/Vladivostok'])('agrees with rrule in %s', (timeZone) => {
    vi.stubEnv('TZ', machine);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(machine);
    const { place, wallOf } = placerFor(timeZone);
    fc.assert(
      fc.property(anyRule, ({ week, weekday, minutes, interval, by, length, skippedHours }) => {
        const start = place(
          Date.parse('2009-01-05') + (week * 7 + weekday) * DAY + minutes * MINUTE,
        );
        const until = new Date(wallOf(start) + length * 5 * DAY).toISOString().slice(0, 10);
        const [end, bound] = {
          never: [{ by }, {}],
          count: [{ by, count: length }, { count: length }],
          date: [{ by, until }, { until: new Date(`${until}T23:59:59Z`) }],
        }[by];
        const span = { start: start + skippedHours * HOUR, end: start + 400 * DAY };
        const dtstart = new Date(wallOf(start));

        const expected = new RRule({ freq: RRule.WEEKLY, dtstart, interval, ...bound })
          .between(dtstart, new Date(span.end + DAY), true)
          .map((wall) => place(wall.getTime()))
          .filter((instant) => instant >= span.start && instant < span.end);
        const places = [...placesIn(seriesOf(start, { interval, end, timeZone }), span)];
        expect(places.map((each) => each.start)).toEqual(expected);
      }),
      { seed: machine.length, numRuns: 80 },
    );
  });
});

it('ends an open series with the last supported day', () => {
  const series = seriesOf(at('03-01 10:00'), {
    interval: 1,
    end: { by: 'never' },
    timeZone: MOSCOW,
  });
  expect([...placesFrom(series, END_OF_TIME - 14 * DAY)]).toHaveLength(2);
});
