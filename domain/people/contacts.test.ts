import fc from 'fast-check';
import { expect, it } from 'vitest';
import { blankClient, clientFields } from '../records';
import { clientWithContact, contactLinks, contactsIn } from './contacts';

const PHONE = '89120001122';
const none = { phones: [], email: null, messenger: null };

it.each([
  PHONE,
  '+7 (912) 000-11-22',
  '8(912)000 11 22',
  '+ 7 912 000 - 11 - 22',
  '(912) 000-11-22',
  '8.912.000.11.22',
  '+49 151 23456789',
])('takes %s for a phone', (phone) =>
  expect(contactsIn(phone)).toEqual({ ...none, phones: [phone] }),
);

it.each([
  `тел. ${PHONE}`,
  `тел${PHONE}`,
  `Мой номер - ${PHONE}.`,
  `(${PHONE})`,
  `\u202a${PHONE}\u202c`,
])('finds the phone in %j', (typed) =>
  expect(contactsIn(typed)).toEqual({ ...none, phones: [PHONE] }),
);

it.each([
  'Anna@Example.org',
  'почта: anna@example.org.',
  'E-mail <anna@example.org>',
  '«anna@example.org»',
  'anna@example.org!',
])('finds the e-mail in %s', (typed) =>
  expect(contactsIn(typed)).toEqual({ ...none, email: 'anna@example.org' }),
);

it.each([
  '@anna_k',
  'тг @anna19900101',
  'https://t.me/+79120001122',
  'vk.com/id12345678',
  'anna19900101',
  'через маму',
])('takes %s for a messenger', (messenger) =>
  expect(contactsIn(messenger)).toEqual({ ...none, messenger }),
);

it.each([
  [`${PHONE} 89130001122`, { phones: [PHONE, '89130001122'] }],
  [`${PHONE}/89130001122`, { phones: [PHONE, '89130001122'] }],
  [`${PHONE}@example.org`, { email: `${PHONE}@example.org` }],
  [`ватсап-${PHONE}`, { phones: [PHONE], messenger: 'ватсап' }],
  [`${PHONE}, звонить 10.00-18.00`, { phones: [PHONE], messenger: 'звонить 10.00-18.00' }],
  [`${PHONE} после 12.03.2027`, { phones: [PHONE], messenger: 'после 12.03.2027' }],
  [
    `${PHONE}, a@example.org, @anna_k`,
    { phones: [PHONE], email: 'a@example.org', messenger: '@anna_k' },
  ],
])('sorts out %s', (typed, found) => expect(contactsIn(typed)).toEqual({ ...none, ...found }));

it('makes a valid client card out of anything typed', () => {
  const piece = fc.constantFrom(
    PHONE,
    '1 - 2 - ',
    '+',
    '@',
    'a@b.ru',
    '.',
    ' ',
    '(',
    '/',
    'я',
    '\u202a',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 18, size: 'max' }), (pieces) => {
      const fields = { ...blankClient, name: 'Анна', ...contactsIn(pieces.join('')) };
      expect(clientFields.parse(fields)).toEqual(fields);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('offers the client who has the same phone or e-mail', () => {
  const clients = [
    { ...none, name: 'Вера' },
    { ...none, name: 'Анна', phones: ['+7 (912) 000-11-22'] },
    { ...none, name: 'Борис', email: 'boris@example.org' },
  ];
  const found = [PHONE, 'Boris@example.org', '@vera'].map(
    (typed) => clientWithContact(clients, typed)?.name,
  );
  expect(found).toEqual(['Анна', 'Борис', undefined]);
});

it.each([
  ['8 (912) 000-11-22', 'tel:+79120001122'],
  ['anna@example.org', 'mailto:anna@example.org'],
  ...['@anna_k', 'tg: anna_k', 'телега @anna_k', '@anna_k (Telegram)', 't.me/anna_k'].map(
    (typed) => [typed, 'https://t.me/anna_k'],
  ),
  ['инстаграм @anna_k', null],
  ['Telegram', null],
  ['javascript:alert(1)', null],
])('links %s to %s', (typed, url) => expect(contactLinks(contactsIn(typed))[0].url).toBe(url));
