import { beforeEach, describe, expect, it } from 'vitest';
import { builtInCategoryId, derivedId } from '@/domain/ids';
import { taxEstimate } from '@/domain/money/tax';
import { defaultSettings } from '@/domain/records';
import {
  ANNA,
  BORIS,
  buyPackage,
  cancel,
  GROUP,
  hold,
  MOSCOW,
  pay,
  spend,
} from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import {
  readCategories,
  readCharges,
  readHours,
  readIncome,
  readMoney,
  readYearFlow,
} from './money';

const RENT = builtInCategoryId('rent');
const SUPERVISION = { type: 'supervision', clientIds: [], direction: 'expense', amount: 4000_00 };
const NONE = { amount: 0, count: 0 };

let practice;
beforeEach(async () => {
  practice = await newStoredPractice();
});

const money = (month = '2027-03', timeZone = MOSCOW) => practice.read(readMoney, month, timeZone);

describe('a month', () => {
  it('is all zeros in a new practice', async () => {
    expect((await money()).totals).toEqual({
      paid: NONE,
      unpaid: NONE,
      expected: NONE,
      spent: 0,
      net: 0,
    });
  });

  it('totals paid, unpaid and expected meetings, unsaved ones included, and nets off expenses', async () => {
    await practice.weekly('03-01 10:00');
    const [first, second] = await practice.meetings();
    await practice.do(
      hold(first),
      pay(first),
      hold(second),
      spend(RENT, 1000_00, '2027-03-31'),
      spend(RENT, 1, '2027-04-01'),
    );
    expect((await money()).totals).toEqual({
      paid: { amount: 3000_00, count: 1 },
      unpaid: { amount: 3000_00, count: 1 },
      expected: { amount: 9000_00, count: 3 },
      spent: 1000_00,
      net: 2000_00,
    });
    const { charges } = await practice.read(readCharges, '2027-03', 'unpaid', MOSCOW);
    expect(charges.map(({ meeting }) => meeting.id)).toEqual([second.id]);
  });

  it("begins at midnight in the practice's zone", async () => {
    await practice.book('04-01 00:00');
    expect((await money('2027-03')).totals.expected.count).toBe(0);
    expect((await money('2027-04')).totals.expected.count).toBe(1);
    expect((await money('2027-03', 'Europe/Berlin')).totals.expected.count).toBe(1);
  });

  it('lists a paid expense meeting once, and never as income or debt', async () => {
    await practice.weekly('03-01 10:00', 3, SUPERVISION);
    const [first, second] = await practice.meetings();
    await practice.do(pay(first), hold(second));
    const { totals, spending, debts } = await money();
    expect(totals).toEqual({
      paid: NONE,
      unpaid: NONE,
      expected: NONE,
      spent: 4000_00,
      net: -4000_00,
    });
    expect(spending).toMatchObject([
      { id: first.id, categoryId: builtInCategoryId('supervision') },
    ]);
    expect([debts, (await practice.read(readIncome, 2027)).income]).toEqual([[], []]);
  });

  it('shows debts of earlier months beside its own, until they are settled', async () => {
    await practice.weekly('02-22 10:00', 2);
    await practice.book('2025-06-02 10:00', { clientIds: [BORIS], amount: 500_00 });
    await practice.do(...(await practice.meetings()).map((meeting) => hold(meeting)));
    const { totals, earlierDebt, debts } = await money();
    expect([totals.unpaid.amount, earlierDebt]).toEqual([3000_00, 3500_00]);
    expect(debts).toMatchObject([
      { clientId: ANNA, amount: 6000_00 },
      { clientId: BORIS, amount: 500_00 },
    ]);

    const charges = debts[0].charges.map(({ meeting, payer }) => ({ id: meeting.id, payer }));
    await practice.do({ type: 'debt.settle', charges, paidOn: '2027-03-02' });
    expect(await money()).toMatchObject({ earlierDebt: 500_00, debts: [{ clientId: BORIS }] });
  });
});

it('charts twelve months by the dates of their meetings', async () => {
  await practice.weekly('03-22 10:00');
  await practice.do(buyPackage({ amount: 9000_00, size: 3 }), spend(RENT, 700_00, '2026-05-01'));
  const flow = await practice.read(readYearFlow, '2027-04', MOSCOW);
  expect(flow).toHaveLength(12);
  expect(flow.filter(({ income, spent }) => income || spent)).toEqual([
    { month: '2026-05', income: 0, spent: 700_00 },
    { month: '2027-03', income: 6000_00, spent: 0 },
    { month: '2027-04', income: 3000_00, spent: 0 },
  ]);
});

it('archives a category of her own with its expenses kept, and never a built-in one', async () => {
  const id = derivedId('books');
  const archive = { type: 'category.update', id, patch: { archived: true } };
  await practice.do(
    { type: 'category.create', id, name: 'Книги' },
    spend(id, 900_00, '2027-03-01'),
    archive,
  );
  await expect(practice.do({ ...archive, id: RENT })).rejects.toThrow('built_in_category');
  expect(await practice.read(readCategories)).toMatchObject([
    { builtIn: 'rent' },
    { builtIn: 'supervision' },
    { id, archived: true },
  ]);
  expect((await money()).totals.spent).toBe(900_00);
});

describe('the tax', () => {
  const incomeOf = async (year) => (await practice.read(readIncome, year)).income;

  beforeEach(async () => {
    await practice.book('2026-12-28 10:00');
    await practice.weekly('03-01 10:00');
    const [december] = await practice.meetings();
    await practice.do(
      pay(december, { paidOn: '2027-01-02' }),
      buyPackage({ paidOn: '2026-12-31' }),
    );
  });

  it('counts money on the day it came, and a package once, when bought', async () => {
    const settings = defaultSettings(MOSCOW);
    expect(settings.taxEnabled).toBe(false);
    expect(taxEstimate(await incomeOf(2026), settings)).toEqual({
      total: 11_000_00,
      untilLimit: 2_389_000_00,
      tax: 440_00,
    });
    expect(taxEstimate(await incomeOf(2027), { taxLimit: 2000_00, taxRate: 6_00 })).toEqual({
      total: 3000_00,
      untilLimit: -1000_00,
      tax: 180_00,
    });
  });

  it.each([2026, 2027])('keeps the mark of a receipt issued in %i', async (year) => {
    const [{ id, payer, receiptIssued }] = await incomeOf(year);
    await practice.do({ type: 'receipt.mark', incomes: [{ id, payer }], issued: true });
    expect([receiptIssued, (await incomeOf(year))[0].receiptIssued]).toEqual([false, true]);
  });
});

it('adds up held hours by type, in hours of 45 or 60 minutes', async () => {
  await practice.weekly('01-25 10:00', 5, { durationMin: 45 });
  await practice.book('02-28 23:00', { ...GROUP, durationMin: 180 });
  const [january, first, second, missed, , group] = await practice.meetings();
  await practice.do(
    hold(january),
    hold(first),
    hold(second),
    hold(group),
    cancel(missed, { fee: 3000_00 }),
  );
  const hours = (minutes) =>
    practice.read(readHours, { from: '2027-02-01', to: '2027-02-28' }, minutes, MOSCOW);
  expect(await hours(45)).toEqual([
    { type: 'group', count: 1, hours: 4 },
    { type: 'client', count: 2, hours: 2 },
  ]);
  expect(await hours(60)).toMatchObject([{ hours: 3 }, { hours: 1.5 }]);
});
