import { expect, it } from 'vitest';
import { byName, clientMatches, discreetName } from './names';

it('sorts names in Russian order', () => {
  const names = ['анна', 'Борис', 'Егор', 'Ёлкина', 'Жанна', 'Ия', 'Йозеф', 'Яна'];
  const sorted = names
    .map((name) => ({ name }))
    .reverse()
    .sort(byName);
  expect(sorted.map(({ name }) => name)).toEqual(names);
});

it.each([
  ['', true],
  ['ФЕДОР', true],
  [' зайцев  фёд ', true],
  ['Зайцев'.normalize('NFD'), true],
  ['лётчик', true],
  ['онлайн', true],
  ['8 912 000', true],
  ['заицев', false],
  ['фёдор иванов', false],
])('matches a client to %j: %s', (query, matches) => {
  const client = {
    name: 'Фёдор Зайцев',
    alias: 'Летчик',
    tags: ['онлайн'],
    phones: ['+79120001122'],
  };
  expect(clientMatches(client, query)).toBe(matches);
});

it('hides a name behind its alias or its initials', () => {
  const people = [
    { name: 'анна  Иванова Петровна' },
    { name: 'Анна (мама Пети)' },
    { name: 'Анна', alias: 'Сова' },
  ];
  expect(people.map(discreetName)).toEqual(['А. И.', 'А. М.', 'Сова']);
});
