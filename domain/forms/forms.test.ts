import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { blankClient } from '../records';
import { clientForm } from './client';
import { tagsIn } from './fields';
import { feeForm, meetingForm } from './meeting';
import { packageForm, taxForm, timeOffForm } from './money';

const [anna, boris] = [randomUUID(), randomUUID()];
const typed = {
  type: 'client',
  clientIds: [anna],
  title: '',
  day: '2027-03-10',
  minutes: 600,
  duration: '50',
  direction: 'income',
  amount: '3000',
  paidBy: 'one',
  payerId: null,
  shares: {},
  videoLink: '',
  repeats: false,
  interval: '1',
  endBy: 'never',
  until: '2027-06-01',
  count: '10',
};
const meeting = (changes) => meetingForm('Europe/Moscow').safeParse({ ...typed, ...changes });
const problemsOf = (result) =>
  result.error?.issues.map(({ path, message }) => `${path[0]}: ${message}`);

test('a meeting is read as people type it', () => {
  const { start, plan } = meeting({ amount: ' 3 000,50 ₽', duration: '50 мин' }).data;
  expect([new Date(start).toISOString(), plan.amount, plan.durationMin]).toEqual([
    '2027-03-10T07:00:00.000Z',
    3000_50,
    50,
  ]);
});

test.each([
  ['meet.example.org/j/1', 'https://meet.example.org/j/1'],
  ['Подключайтесь: https://meet.example.org/j/1 Код 123', 'https://meet.example.org/j/1'],
  ['  ', null],
])('the link %j is read as %j', (videoLink, expected) => {
  expect(meeting({ videoLink }).data.plan.videoLink).toBe(expected);
});

test.each([
  [{ duration: '0' }, 'duration: duration'],
  [{ duration: '1,5' }, 'duration: duration'],
  [{ amount: '-1' }, 'amount: amountNegative'],
  [{ amount: '9'.repeat(30) }, 'amount: amountTooBig'],
  [{ videoLink: 'javascript:alert(1)' }, 'videoLink: link'],
  [{ clientIds: [] }, 'clientIds: clientRequired'],
  [{ repeats: true, interval: '0' }, 'interval: interval'],
  [{ repeats: true, endBy: 'count', count: '521' }, 'count: count'],
  [{ repeats: true, endBy: 'date', until: '2027-03-09' }, 'until: endsBeforeStart'],
  [
    { clientIds: [anna, boris], paidBy: 'each', shares: { [anna]: '1000', [boris]: '1000' } },
    'amount: shares',
  ],
])('%j is a problem at its field', (changes, problem) => {
  expect(problemsOf(meeting(changes))).toEqual([problem]);
});

test('fields that are out of sight are not checked', () => {
  expect(meeting({ repeats: false, interval: '', shares: { [anna]: 'x' } }).success).toBe(true);
});

test.each([
  ['+7 912 000-11-22, 8 900 555 66 77;', ['+7 912 000-11-22', '8 900 555 66 77']],
  ['89120001122 89005556677', ['89120001122', '89005556677']],
  ['8 495 000-11-22, доб. 15', ['8 495 000-11-22, доб. 15']],
  ['', []],
])('the phones %j are read one by one', (phones, expected) => {
  expect(
    clientForm.parse({ ...blankClient, name: 'Анна', alias: '', email: '', messenger: '', phones })
      .phones,
  ).toEqual(expected);
});

test('tags lose their hashes, blanks and repeats', () => {
  expect(tagsIn('#сон, Ребёнок;; ребенок ,')).toEqual(['сон', 'Ребёнок']);
});

test('packages, fees, time off and the tax rate are checked at the field', () => {
  expect(
    problemsOf(
      packageForm.safeParse({
        meetingType: 'client',
        amount: '11000',
        size: '0',
        paidOn: '2027-03-10',
      }),
    ),
  ).toEqual(['size: packageSize']);
  expect(
    problemsOf(feeForm(3000_00).safeParse({ choice: 'part', part: '3001', noShow: false })),
  ).toEqual(['part: feeTooBig']);
  expect(
    problemsOf(timeOffForm.safeParse({ from: '2027-03-10', to: '2027-03-09', note: '' })),
  ).toEqual(['to: endsBeforeStart']);
  expect(taxForm.parse({ taxEnabled: true, taxLimit: '2 400 000', taxRate: '4,5%' })).toMatchObject(
    { taxLimit: 2_400_000_00, taxRate: 450 },
  );
});
