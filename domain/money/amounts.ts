import { sumOf } from '../collections';

const CURRENCY = /^(₽|rub)|(₽|р|руб|рубль|рубля|рублей|rub|%)\.?$/g;
const PLAIN = /^(\d+)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2}))?$|^(\d{1,3}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const THOUSANDS_OR_FRACTION = /^\d{1,3}[.,]\d{3}$/;

type Parsed = { hundredths: number } | { problem: 'amount' | 'amountNegative' | 'amountAmbiguous' };

/** Reads `3000`, `3 000`, `3000,50` or `3 000 ₽` as whole kopecks. */
export function parseAmount(typed: string): Parsed {
  const text = typed
    .toLowerCase()
    .replace(/[\s'’]/g, '')
    .replace(CURRENCY, '');
  if (/^[-−–—]\d/.test(text)) return { problem: 'amountNegative' };
  if (THOUSANDS_OR_FRACTION.test(text)) return { problem: 'amountAmbiguous' };
  const match = PLAIN.exec(text) ?? GROUPED.exec(text);
  if (!match) return { problem: 'amount' };
  const whole = (match[1] ?? match[3]!).replace(/\D/g, '');
  const fraction = (match[2] ?? match[4] ?? '').padEnd(2, '0');
  return { hundredths: Number(whole + fraction) };
}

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
