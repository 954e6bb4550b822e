import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { maskText, restoreQuote, restoreWording, unmaskText } from '.';

const people = ['Анна Иванова', 'Александра Задонская'].map((name) => ({ name, phones: [] }));
const fragments =
  'Анной|ивановой|А.|И.|муж Слава|Твери|[C1]|[N1]|[|]|+7 912 000-11-22|a@example.org|@|-|. | |\n';
const anyText = fc
  .array(fc.oneof(fc.constantFrom(...fragments.split('|')), fc.string({ unit: 'binary' })), {
    maxLength: 30,
    size: 'max',
  })
  .map((parts) => parts.join(''));

describe('unmaskText', () => {
  it('gives back any text after a trip through storage', () => {
    const anyPerson = fc.record({
      name: anyText,
      alias: fc.option(anyText),
      phones: fc.array(anyText),
    });
    fc.assert(
      fc.property(anyText, anyPerson, anyText, (text, person, word) => {
        const masked = maskText(text, [...people, person], { hiddenWords: ['Тверь', word] });
        expect(unmaskText(JSON.parse(JSON.stringify(masked)))).toBe(text);
        for (const { token, start, end } of masked.replacements) {
          expect(masked.text.slice(start, end)).toBe(token);
        }
      }),
      { seed: 20, numRuns: 500 },
    );
  });

  it.each(['i', 'а', '1 ', 'a.', 'a@', 'А.', 'Анна-'])(
    'gives back an endless row of «%s»',
    (unit) => {
      const text = unit.repeat(40_000);
      expect(unmaskText(maskText(text, people))).toBe(text);
    },
  );

  it('never issues a token that the note itself contains', () => {
    const masked = maskText('Пометка [C1] про Анну', people);
    expect(masked.text).toBe('Пометка [C1] про [C2]');
    expect(unmaskText(masked)).toBe('Пометка [C1] про Анну');
    expect(restoreWording('[C1] и [C2]', masked)).toBe('[C1] и Анна');
  });
});

describe('restoreQuote', () => {
  const masked = maskText('Анна молчит. С Анной трудно.', people);

  it.each([
    ['С [C1] трудно', 'С Анной трудно'],
    ['[C1] молчит', 'Анна молчит'],
    ['1] трудно', 'Анной трудно'],
    ['молчит. С [', 'молчит. С Анной'],
    [' молчит. С ', ' молчит. С '],
    ['с [C1] легко', null],
    [' ', null],
    ['', null],
  ])('turns «%s» into «%s»', (quote, original) => {
    expect(restoreQuote(quote, masked)).toBe(original);
  });
});

describe('restoreWording', () => {
  it.each([
    ['Говорили с Анной Ивановой.', 'Анна'],
    ['говорили с аней', 'Аня'],
    ['Анин брат уехал.', 'Аня'],
    ['Говорили с Ивановой.', 'Иванова'],
    ['С Анной трудно. Анна Иванова молчит.', 'Анна Иванова'],
  ])('names the client of «%s» %s', (note, name) => {
    expect(restoreWording('[C1] устаёт, [C9] тоже', maskText(note, people))).toBe(
      `${name} устаёт, [C9] тоже`,
    );
  });

  it('does not guess between a man’s and a woman’s name', () => {
    expect(restoreWording('[C2]', maskText('Ждала Александру.', people))).toBe('Александру');
    expect(restoreWording('[C2]', maskText('Ждала Александру. С Александрой легко.', people))).toBe(
      'Александра',
    );
  });

  it('puts a contact back as it was written', () => {
    expect(restoreWording('Это [L1]', maskText('Пишет с @omut_7', people))).toBe('Это @omut_7');
  });
});
