import { afterAll, beforeAll, expect, it, vi } from 'vitest';

/** Hermes has these three constructors only, and their newer methods differ between platforms. */
function hermesIntl() {
  const without = (Base, ...methods) => {
    class Reduced extends Base {}
    for (const method of methods) Reduced.prototype[method] = undefined;
    return Reduced;
  };
  const newer = ['formatToParts', 'formatRange', 'formatRangeToParts'];
  return {
    getCanonicalLocales: Intl.getCanonicalLocales,
    Collator: Intl.Collator,
    NumberFormat: without(Intl.NumberFormat, ...newer),
    DateTimeFormat: without(Intl.DateTimeFormat, ...newer),
  };
}

// Modules are imported inside the tests, so that what they do as they load is covered too.
beforeAll(() => vi.stubGlobal('Intl', hermesIntl()));
afterAll(() => vi.unstubAllGlobals());

it('loads every module of the domain', async () => {
  expect([Intl.PluralRules, Intl.Segmenter, Intl.RelativeTimeFormat]).toEqual(
    Array(3).fill(undefined),
  );
  const loaders = Object.values(
    import.meta.glob(['../../domain/**/*.ts', '!../../domain/**/*.test.ts']),
  );
  expect((await Promise.all(loaders.map((load) => load()))).length).toBeGreaterThan(50);
});

it('keeps the wall time of a series and its money across a clock change', async () => {
  const { buyPackage } = await import('./actions');
  const practice = await (await import('./practice')).newPractice();
  await practice.weekly('03-22 12:00', 2, {}, { timeZone: 'Europe/Berlin' });
  await practice.do(buyPackage());
  expect(practice.times()).toEqual(['03-22 12:00', '03-29 11:00']);
  expect(practice.totals().paid).toEqual({ amount: 5500_00, count: 2 });
});

it('reads amounts, sorts names and marks search hits', async () => {
  const { parseAmount } = await import('@/domain/money/amounts');
  const { byName } = await import('@/domain/people/names');
  const { snippetOf } = await import('@/domain/search/snippet');
  const { termsOf } = await import('@/domain/search/words');
  expect(parseAmount('3 000,50 ₽')).toEqual({ hundredths: 3000_50 });
  expect(byName({ name: 'Ёлкина' }, { name: 'Анна' })).toBeGreaterThan(0);
  expect(snippetOf('ТРЕВОГУ', termsOf('тревога'))).toEqual([{ text: 'ТРЕВОГУ', marked: true }]);
});

it('replaces names and contacts, and puts them back', async () => {
  const { maskText, unmaskText } = await import('@/domain/masking');
  const text = 'Говорили с Анной о её муже Сергее. Телефон 8 912 000-11-22.';
  const masked = maskText(text, [{ name: 'Анна Иванова', phones: [] }]);
  expect(masked.text).toContain('[C1]');
  expect(masked.text).not.toMatch(/Анн|Серге|912/);
  expect(unmaskText(masked)).toBe(text);
});
