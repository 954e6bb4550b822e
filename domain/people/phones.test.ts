import { expect, it } from 'vitest';
import { normalizePhone, phoneMatches } from './phones';

const STORED = '+7 (912) 000-11-22';

it.each([
  [STORED, '79120001122'],
  ['8 912 000 11 22', '79120001122'],
  ['912-000-11-22', '79120001122'],
  ['(812) 000-11-22', '78120001122'],
  ['8 (495) 000-11-22, доб. 15', '74950001122'],
  ['+81 3 1234 5678', '81312345678'],
  ['8 10 49 151 2345 6789', '4915123456789'],
  ['0049 151 2345 6789', '4915123456789'],
])('reads %s as %s', (typed, digits) => expect(normalizePhone(typed)).toBe(digits));

it.each([
  '89120001122',
  '+79120001122',
  '9120001122',
  '8912',
  '8 (912) 0',
  '+7 912',
  '912 000',
  '1122',
  '11–22',
])('finds the number by %s', (query) => expect(phoneMatches(STORED, query)).toBe(true));

it("finds a number pasted from a phone's contacts, direction marks and all", () => {
  expect(phoneMatches(STORED, '\u202a+7\u00a0912\u00a0000\u201111\u201122\u202c')).toBe(true);
});

it.each(['', ' ', '+', '()-', 'Анна', 'Анна 1', '8913', '89120001123', '+8912'])(
  'does not find it by %j',
  (query) => expect(phoneMatches(STORED, query)).toBe(false),
);

it('leaves the 8 of a foreign code alone', () => {
  expect(['+81 3', '813', '713'].map((query) => phoneMatches('+81 3 1234 5678', query))).toEqual([
    true,
    true,
    false,
  ]);
});
