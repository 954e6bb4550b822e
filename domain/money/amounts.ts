import { sumOf } from '../collections';
import { plainText } from '../search/letters';

const CURRENCY = /^(₽|rub)|(₽|р|p|руб|рубль|рубля|рублей|rub)\.?$/g;
const THOUSANDS = /^(\d+)(?:[.,](\d{1,3}))? ?(?:к|k|т|тыс|тысяч[аи]?)\.?$/;
const NUMBERS = [
  /^(\d+)(?:[.,] ?(\d{0,2}))?$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,] ?(\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
];
const THOUSANDS_OR_FRACTION = /^\d{1,3}[.,]\d{3}$/;

type Parsed = { hundredths: number } | { problem: 'amount' | 'amountNegative' | 'amountAmbiguous' };

const withoutUnit = (typed: string, unit: RegExp) =>
  plainText(typed).toLowerCase().replace(/\s+/g, ' ').trim().replace(unit, '').trim();

function parseNumber(text: string): Parsed {
  if (/^[-−–—] ?\d/.test(text)) return { problem: 'amountNegative' };
  if (THOUSANDS_OR_FRACTION.test(text)) return { problem: 'amountAmbiguous' };
  const [, whole, fraction = ''] = NUMBERS.find((shape) => shape.test(text))?.exec(text) ?? [];
  if (!whole) return { problem: 'amount' };
  return { hundredths: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) };
}

/** Reads `3000`, `3 000`, `3000,50`, `3 000 ₽` or `3,5 тыс.` as whole kopecks. */
export function parseAmount(typed: string): Parsed {
  const text = withoutUnit(typed, CURRENCY);
  const [, thousands, rest = ''] = THOUSANDS.exec(text) ?? [];
  return parseNumber(thousands ? thousands + rest.padEnd(3, '0') : text);
}

/** Reads `4`, `4%` or `6,5 %` as hundredths of a percent. */
export const parsePercent = (typed: string) => parseNumber(withoutUnit(typed, /%$/));

/** Parts in proportion to `weights` that add up to `total` exactly; odd kopecks go to the first. */
export function splitAmount(total: number, weights: readonly number[]): number[] {
  const whole = sumOf(weights, (weight) => weight);
  if (whole === 0) return weights.length ? splitEvenly(total, weights.length) : [];
  const parts = weights.map((weight) => Number((BigInt(total) * BigInt(weight)) / BigInt(whole)));
  let left = total - sumOf(parts, (part) => part);
  return parts.map((part, index) => (weights[index] && left-- > 0 ? part + 1 : part));
}

export const splitEvenly = (total: number, count: number) =>
  splitAmount(total, Array<number>(count).fill(1));
