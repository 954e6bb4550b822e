import { expect, it } from 'vitest';
import { daysOf, monthGrid, monthRange, plusMonths, weekOf } from './days';

it('starts a week on Monday, across a new year too', () => {
  expect(weekOf('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it('knows the length of February', () => {
  expect(['2027-02', '2028-02'].map((month) => daysOf(monthRange(month)).length)).toEqual([28, 29]);
});

it('fills the grid of a month with whole weeks', () => {
  expect(monthGrid('2027-02')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  expect(monthGrid('2027-05')).toEqual({ from: '2027-04-26', to: '2027-06-06' });
});

it('counts months back over a new year', () => {
  expect(plusMonths('2027-03', -11)).toBe('2026-04');
});
