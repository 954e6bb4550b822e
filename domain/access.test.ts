import { expect, it } from 'vitest';
import { creditsAt, monthsFrom, poolToSpend } from './access';
import { DAY } from './time/days';

const credits = { creditsMonthly: 3, creditsMonthlyResetAt: 30 * DAY, creditsPurchased: 7 };

it.each([
  ['stay as they are until the reset', 30 * DAY - 1, 3, 30],
  ['return to ten at the reset', 30 * DAY, 10, 60],
  ['do not pile up over missed resets', 100 * DAY, 10, 120],
])('monthly credits %s', (_, now, creditsMonthly, resetDay) => {
  expect(creditsAt(credits, now)).toEqual({
    creditsMonthly,
    creditsMonthlyResetAt: resetDay * DAY,
    creditsPurchased: 7,
  });
});

it('spends monthly credits before purchased ones', () => {
  expect(poolToSpend(credits)).toBe('creditsMonthly');
  expect(poolToSpend({ ...credits, creditsMonthly: 0 })).toBe('creditsPurchased');
  expect(poolToSpend({ creditsMonthly: 0, creditsPurchased: 0 })).toBeUndefined();
});

it.each([
  ['2027-01-31', 1, 28],
  ['2027-03-15', 3, 92],
  ['2027-06-01', 12, 366],
])('from %s counts %i calendar months as %i days', (day, months, days) =>
  expect(monthsFrom(Date.parse(`${day}T23:30Z`), months)).toBe(days * DAY),
);
