import { beforeEach, expect, it } from 'vitest';
import {
  ANNA,
  at,
  BORIS,
  buyPackage,
  cancel,
  GROUP,
  newPrice,
  pay,
  restore,
  update,
  VERA,
} from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';

const TODAY = at('03-01 00:00');

let practice, nth;
beforeEach(async () => {
  practice = await newPractice();
  nth = practice.nth;
});

it('starts on its date and leaves paid and free meetings alone', async () => {
  await practice.weekly('03-01 10:00', 5);
  await practice.do(
    pay(nth(3)),
    update(nth(4), { amount: 0 }),
    newPrice(3500_00, at('03-08 00:00')),
  );
  expect(practice.bills()).toEqual([
    '3000 expected',
    '3500 expected',
    '3000 paid',
    '0 free',
    '3500 expected',
  ]);
});

it('leaves the past alone even when dated in it', async () => {
  await practice.weekly('02-22 10:00', 2);
  await practice.do(newPrice(3500_00, at('02-01 00:00')));
  expect(practice.bills()).toEqual(['3000 expected', '3500 expected']);
});

it('leaves a prepaid place alone, and applies once the place has moved on', async () => {
  await practice.weekly('03-08 10:00', 1);
  await practice.do(buyPackage({ amount: 2750_00, size: 1 }), newPrice(3500_00, TODAY));
  expect(practice.bills()).toEqual(['2750 paid']);
  await practice.book('03-03 10:00');
  expect(practice.bills()).toEqual(['2750 paid', '3500 expected']);
});

it('applies to a cancelled meeting that is later restored', async () => {
  await practice.book('03-08 10:00');
  await practice.do(cancel(nth(1)), newPrice(3500_00, TODAY), restore(nth(1)));
  expect(practice.bills()).toEqual(['3500 expected']);
});

it('changes the shares of the chosen people only, in meetings of the chosen type', async () => {
  await practice.book('03-02 10:00');
  await practice.weekly('03-02 18:00', 1, GROUP);
  await practice.do(newPrice(2000_00, TODAY, { clientIds: [ANNA, VERA], meetingType: 'group' }));
  expect(practice.bills()).toEqual([
    '3000 expected',
    '2000 expected, 1500 expected, 2000 expected',
  ]);
});

it("changes a couple's bill only when both are chosen", async () => {
  await practice.weekly('03-02 10:00', 1, { clientIds: [ANNA, BORIS], amount: 5000_00 });
  await practice.do(newPrice(3500_00, TODAY));
  expect(practice.bills()).toEqual(['5000 expected']);
  await practice.do(newPrice(5500_00, TODAY, { clientIds: [ANNA, BORIS] }));
  expect(practice.bills()).toEqual(['5500 expected']);
});
