import { describe, expect, it } from 'vitest';

import { maskText } from '.';

const people = [{ name: 'Анна Штерн', phones: ['+7 (4852) 00-56-78'] }];
const mask = (text) => maskText(text, people).text;

describe('contacts', () => {
  it.each([
    ['+7 (912) 000-11-22', '[T1]'],
    ['8(912)000‑11‑22', '[T1]'],
    ['8.912.000.11.22', '[T1]'],
    ['8 9 1 2 0 0 0 1 1 2 2', '[T1]'],
    ['8 800 200 00 00', '[T1]'],
    ['9120001100', '[T1]'],
    ['(495) 000-45-67', '[T1]'],
    ['000-45-67', '[T1]'],
    ['00-56-78', '[T1]'],
    ['тел. 22-00-44', 'тел. [T1]'],
    ['+1 (202) 555-0143', '[T1]'],
    ['восемь девятьсот двенадцать ноль ноль ноль одиннадцать двадцать два', '[T1]'],
    ['Anna.Shtern+1@Example.COM', '[E1]'],
    ['лютик@почта.example', '[E1]'],
    ['lutik собака example точка org', '[E1]'],
    ['lutik точка k 90 собака post точка example точка org', '[E1]'],
    ['лютик собачка почта точка example', '[E1]'],
    ['lutik (at) example (dot) org', '[E1]'],
    ['lutik @ example.org', '[E1]'],
    ['пишет @lutik.k', 'пишет [L1]'],
    ['@tihiy_omut', '[L1]'],
    ['tihiy_omut', '[L1]'],
    ['ник omut1990', 'ник [L1]'],
    ['t.me/+79120001122', '[L1]'],
    ['https://example.org/people/anna?tab=1', '[L1]'],
  ])('replaces %s', (contact, token) => {
    expect(mask(`Для связи — ${contact}.`)).toBe(`Для связи — ${token}.`);
  });

  it('gives one number one token in any format', () => {
    expect(mask('+7 912 000-11-22, 89120001122, 89120001123')).toBe('[T1], [T1], [T2]');
  });

  it('keeps a date or a sum that stands next to a number', () => {
    expect(mask('912 000 11 22 14.05.2026, 8-912-000-11-22 4500 ₽')).toBe(
      '[T1] 14.05.2026, [T1] 4500 ₽',
    );
  });

  it.each([
    '14.05.2026 18:30',
    '2026-05-14',
    '01.05.2026–14.05.2026',
    '10:00–10:50',
    '1998–2004',
    '2 345 678 ₽',
    '2400000',
    '4000-4500',
    '100 000 – 150 000',
    '130/90',
  ])('keeps %s', (figures) => {
    expect(mask(`Записала: ${figures}.`)).toBe(`Записала: ${figures}.`);
  });
});
