import { beforeEach, expect, it } from 'vitest';
import { at, BORIS, buyPackage, cancel, hold, pay, update } from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';

const [PLACE, OPEN] = ['2750 paid', '3000 expected'];

let practice, nth;
beforeEach(async () => {
  practice = await newPractice();
  nth = practice.nth;
  await practice.weekly('03-01 10:00', 5);
});

const left = () => practice.rows.all('package').map(({ size, spent }) => size - spent);

it('pays for the next four meetings and counts what is left', async () => {
  await practice.do(buyPackage(), hold(nth(1)), hold(nth(2)));
  expect(practice.bills()).toEqual([PLACE, PLACE, PLACE, PLACE, OPEN]);
  expect([left(), practice.balance()]).toEqual([[2], 5500_00]);
});

it('splits its price to the kopeck', async () => {
  await practice.do(buyPackage({ amount: 10_000_00, size: 3 }));
  expect(practice.bills()).toEqual(['3333.34 paid', '3333.33 paid', '3333.33 paid', OPEN, OPEN]);
});

it.each([
  ['gives back the place of a free cancellation', 0, '0 free', PLACE, 4],
  ['gives back the place when a part fee is owed', 1000_00, '1000 unpaid', PLACE, 4],
  ['spends a place on a whole fee', 3000_00, PLACE, OPEN, 3],
  ['spends a place on a fee as large as the place', 2750_00, PLACE, OPEN, 3],
])('%s', async (_, fee, first, fifth, places) => {
  await practice.do(buyPackage(), cancel(nth(1), { fee }));
  expect([practice.bills(), left()]).toEqual([[first, PLACE, PLACE, PLACE, fifth], [places]]);
});

it('is not spent twice by devices that each saw its last place free', async () => {
  await practice.do(buyPackage({ clientId: BORIS, amount: 2750_00, size: 1 }));
  for (const time of ['03-01 08:00', '03-01 07:00']) {
    await practice.book(time, { clientIds: [BORIS] });
    await practice.do(hold(nth(1)));
  }
  expect(practice.bills().slice(0, 2)).toEqual(['3000 unpaid', PLACE]);
  expect([left(), practice.balance(BORIS)]).toEqual([[0], -3000_00]);
});

it('passes over meetings that are paid, free, of another type or handed to someone else', async () => {
  await practice.do(
    buyPackage(),
    pay(nth(1)),
    update(nth(2), { amount: 0 }),
    update(nth(3), { type: 'group' }),
    update(nth(4), { clientIds: [BORIS] }),
  );
  expect(practice.bills()).toEqual(['3000 paid', '0 free', OPEN, OPEN, PLACE]);
});

it('never writes over an occurrence that was held with someone else', async () => {
  await practice.do(update(nth(1), { clientIds: [BORIS] }), hold(nth(1)), pay(nth(1)));
  const held = nth(1);
  await practice.do(buyPackage());
  expect(nth(1)).toEqual(held);
});

it('is used up before a later one', async () => {
  const later = buyPackage({ amount: 5000_00, size: 2, coversFrom: at('03-02 00:00') });
  await practice.do(later, buyPackage());
  expect(practice.bills()).toEqual([PLACE, PLACE, PLACE, PLACE, '2500 paid']);
});

it('leaves its held meetings unpaid when deleted', async () => {
  await practice.do(buyPackage(), hold(nth(1)), { type: 'package.delete', id: buyPackage().id });
  expect(practice.bills()).toEqual(['3000 unpaid', OPEN, OPEN, OPEN, OPEN]);
});

it('cannot be of zero meetings', () =>
  expect(practice.do(buyPackage({ size: 0 }))).rejects.toThrow('packageSize'));
