import fc from 'fast-check';
import { expect, it } from 'vitest';
import { limits } from '../limits';
import { parseAmount, parsePercent, splitAmount } from './amounts';

it.each(
  "3000| 3000 |3 000|3\u00a0000|3\u202f000,00\u00a0₽|3 000 ₽|₽3000|3000р|3000 Руб.|3000p|3000 рублей|RUB 3,000.00|3.000,00|3'000|3000,|3к|3k|3 тыс.|3 т.р.|3 тыс. руб.|3 тысячи|\u200e3000".split(
    '|',
  ),
)('reads %j as 3000 roubles', (typed) => {
  expect(parseAmount(typed)).toEqual({ hundredths: 3000_00 });
});

it.each([
  ['3000,50', 3000_50],
  ['3000.5', 3000_50],
  ['19,99', 19_99],
  ['3,5к', 3500_00],
  ['2,400,000', 2_400_000_00],
  ['0', 0],
])('reads %j as %i kopecks', (typed, hundredths) =>
  expect(parseAmount(typed)).toEqual({ hundredths }),
);

it.each([
  ['3.000', 'amountAmbiguous'],
  ['3,000 ₽', 'amountAmbiguous'],
  ['-500', 'amountNegative'],
  ['− 500', 'amountNegative'],
])('names the problem with %j', (typed, problem) =>
  expect(parseAmount(typed)).toEqual({ problem }),
);

it.each([
  '',
  '₽',
  'три',
  '50%',
  '3000 50',
  '2500 3000',
  '2500-3000',
  '3ooo',
  '1e3',
  '$50',
  '3000,505',
])('makes no amount out of %j', (typed) =>
  expect(parseAmount(typed)).toEqual({ problem: 'amount' }),
);

it('reads a rate with or without its sign', () => {
  expect(['4', '4%', '6,5 %', '4 ₽'].map((typed) => parsePercent(typed).hundredths)).toEqual([
    4_00,
    4_00,
    6_50,
    undefined,
  ]);
});

it('splits any amount exactly, each part within a kopeck of its proportion', () => {
  const anyWeights = fc
    .array(fc.nat(limits.kopecks), { minLength: 1 })
    .filter((all) => all.some(Boolean));
  const sum = (numbers) => numbers.reduce((a, b) => a + b);
  fc.assert(
    fc.property(fc.nat(limits.kopecks), anyWeights, (total, weights) => {
      const parts = splitAmount(total, weights);
      expect(sum(parts)).toBe(total);
      const errors = parts.map((part, index) =>
        Math.abs(part - (total * weights[index]) / sum(weights)),
      );
      expect(Math.max(...errors)).toBeLessThan(1.001);
    }),
    { seed: 1 },
  );
});
