import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { formatsFor } from './formats';
import en from './locales/en.json';
import ru from './locales/ru.json';

const textsOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );

const placeholdersOf = (locale) =>
  new Set(
    textsOf(locale).map(
      ([key, text]) =>
        `${key.replace(/_(one|few|many|other)$/, '')} ${(text.match(/{{\w+}}/g) ?? []).sort()}`,
    ),
  );

test('both languages have the same texts with the same placeholders', () => {
  expect(placeholdersOf(ru)).toEqual(placeholdersOf(en));
});

test('no text promises more than the product does', () => {
  const promises = [...textsOf(en), ...textsOf(ru)].filter(([, text]) =>
    /anonym|end-to-end|аноним|сквозн|обезлич/i.test(text),
  );
  expect(promises).toEqual([]);
});

test('Russian plurals are right', async () => {
  const t = await createInstance().init({
    lng: 'ru',
    showSupportNotice: false,
    resources: { ru: { translation: ru } },
  });
  expect([1, 2, 5, 11, 21, 24].map((count) => t('common.meetings', { count }))).toEqual([
    '1 встреча',
    '2 встречи',
    '5 встреч',
    '11 встреч',
    '21 встреча',
    '24 встречи',
  ]);
});

test('money, months and times read as a Russian expects', () => {
  const format = formatsFor('ru', 'Asia/Vladivostok');
  expect(
    [3000_00, 1_250_000_50, 5, -100_00].map(format.money).join('|').replaceAll('\u00a0', ' '),
  ).toBe('3 000 ₽|1 250 000,50 ₽|0,05 ₽|−100 ₽');
  expect([format.month('2020-03'), format.day('2020-03-08', 'long')]).toEqual([
    'Март 2020',
    '8 марта 2020',
  ]);
  expect(format.moment(Date.parse('2020-03-08T15:30Z'))).toBe('9 мар. 2020, 01:30');
});
