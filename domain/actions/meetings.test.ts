import { beforeEach, describe, expect, it } from 'vitest';
import {
  absent,
  ANNA,
  at,
  BORIS,
  buyPackage,
  cancel,
  GROUP,
  hold,
  pay,
  restore,
  takeTimeOff,
  update,
  VERA,
} from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';
import { attendeesOf, isLateToCancel, isUnmarked } from '../calendar/meetings';
import { paymentSummary } from '../money/charges';

let practice, nth;
beforeEach(async () => {
  practice = await newPractice();
  nth = practice.nth;
});

const chip = () => paymentSummary(nth(1));
const balances = () => [ANNA, BORIS, VERA].map((id) => practice.balance(id) / 100);

describe('a meeting with one client', () => {
  beforeEach(() => practice.book('03-02 10:00'));

  it('is expected, then unpaid once held, then paid', async () => {
    expect(chip().state).toBe('expected');
    await practice.do(hold(nth(1)));
    expect([chip().state, practice.balance()]).toEqual(['unpaid', -3000_00]);
    await practice.do(pay(nth(1)));
    expect([chip().state, practice.balance()]).toEqual(['paid', 0]);
  });

  it('stays paid when a device that saw it unpaid marks it held', async () => {
    await practice.do(pay(nth(1)), hold(nth(1)));
    expect(chip().state).toBe('paid');
  });

  it('is never a debt when free', async () => {
    await practice.do(update(nth(1), { amount: 0 }), hold(nth(1)));
    expect([chip().state, practice.totals().unpaid.count]).toEqual(['free', 0]);
  });

  it('stays expected and is flagged once it has ended unmarked', () => {
    expect(isUnmarked(nth(1), at('03-02 10:49'))).toBe(false);
    expect([isUnmarked(nth(1), at('03-02 10:50')), chip().state]).toEqual([true, 'expected']);
  });

  it('is late to cancel only inside the notice period, and costs nothing by itself', async () => {
    expect(isLateToCancel(nth(1), at('03-01 10:00'), 24)).toBe(false);
    expect(isLateToCancel(nth(1), at('03-01 10:01'), 24)).toBe(true);
    expect(isLateToCancel(nth(1), at('03-02 09:59'), 0)).toBe(false);
    practice.now = at('03-02 09:59');
    await practice.do(cancel(nth(1)));
    expect(practice.bills()).toEqual(['0 free']);
  });

  it('has its fee unpaid until paid, and is then no session held', async () => {
    await practice.do(cancel(nth(1), { fee: 1500_00, noShow: true }));
    expect(practice.bills()).toEqual(['1500 unpaid']);
    await practice.do(pay(nth(1)));
    expect([practice.bills(), attendeesOf(nth(1))]).toEqual([['1500 paid'], []]);
  });

  it.each([
    [{ refund: false }, '3000 paid'],
    [{ refund: true }, '0 free'],
    [{ refund: false, fee: 1000_00 }, '1000 paid'],
    [{ refund: true, fee: 1000_00 }, '1000 unpaid'],
  ])('paid and cancelled with %j reads %s', async (terms, bill) => {
    await practice.do(pay(nth(1)), cancel(nth(1), terms));
    expect(practice.bills()).toEqual([bill]);
  });

  it('never turns a paid fee into more money than came', async () => {
    await practice.do(cancel(nth(1), { fee: 1000_00 }), pay(nth(1)));
    for (const action of [restore(nth(1)), cancel(nth(1)), cancel(nth(1), { fee: 2000_00 })]) {
      await expect(practice.do(action)).rejects.toThrow('payment_in_the_way');
    }
    await practice.do(hold(nth(1)));
    expect(practice.bills()).toEqual(['1000 paid']);
  });
});

it('charges a couple to its one payer and counts the session for both', async () => {
  await practice.book('03-02 10:00', { clientIds: [ANNA, BORIS], payerId: BORIS });
  await practice.do(hold(nth(1)));
  expect([balances(), attendeesOf(nth(1))]).toEqual([
    [0, -3000, 0],
    [ANNA, BORIS],
  ]);
});

describe('a group that pays separately', () => {
  beforeEach(() => practice.weekly('03-02 18:00', 1, GROUP));

  it('keeps the marks that two devices made for different people', async () => {
    await practice.do(pay(nth(1), { payer: ANNA }), pay(nth(1), { payer: VERA }), hold(nth(1)));
    expect(chip()).toEqual({ state: 'unpaid', paid: 2, of: 3 });
    expect(balances()).toEqual([0, -1500, 0]);
  });

  it('charges someone absent only their fee', async () => {
    await practice.do(absent(nth(1), ANNA), absent(nth(1), BORIS, 500_00), hold(nth(1)));
    expect([balances(), attendeesOf(nth(1))]).toEqual([[0, -500, -1000], [VERA]]);
  });

  it('takes no money from the absent or the prepaid when marked paid as a whole', async () => {
    const places = buyPackage({ clientId: BORIS, meetingType: 'group', amount: 4800_00 });
    await practice.do(places, absent(nth(1), ANNA), hold(nth(1)), pay(nth(1)));
    expect(practice.bills()).toEqual(['0 free, 1200 paid, 1000 paid']);
    expect(balances()).toEqual([0, 3600, 0]);
  });

  it('keeps the day of an earlier payment when marked paid as a whole', async () => {
    await practice.do(pay(nth(1), { payer: ANNA, paidOn: '2026-12-30' }), pay(nth(1)));
    expect(nth(1).payments[ANNA].paidOn).toBe('2026-12-30');
  });

  it('never turns a paid absence fee into a whole share', async () => {
    await practice.do(absent(nth(1), ANNA, 500_00), pay(nth(1), { payer: ANNA }));
    await expect(practice.do(absent(nth(1), ANNA, null))).rejects.toThrow('payment_in_the_way');
    await practice.do(takeTimeOff('2027-03-02', '2027-03-02', [nth(1)]));
    expect(practice.bills()).toEqual(['500 paid, 0 free, 0 free']);
  });

  it('refuses shares that do not add up, and dropping someone who has paid', async () => {
    await expect(practice.book('03-03 18:00', { ...GROUP, amount: 1 })).rejects.toThrow(
      'shares_mismatch',
    );
    await practice.do(pay(nth(1), { payer: ANNA }));
    await expect(practice.do(update(nth(1), { clientIds: [BORIS, VERA] }))).rejects.toThrow(
      'payment_in_the_way',
    );
  });
});

describe('time off', () => {
  it('cancels its meetings in one action, but none that was held meanwhile', async () => {
    await practice.weekly('03-01 10:00', 4);
    const away = takeTimeOff('2027-03-01', '2027-03-15', practice.meetings().slice(0, 3), true);
    await practice.do(hold(nth(1)), pay(nth(2)), away);
    expect(practice.bills()).toEqual(['3000 unpaid', '0 free', '0 free', '3000 expected']);
  });

  it('refuses dates in the wrong order', () =>
    expect(practice.do(takeTimeOff('2027-03-02', '2027-03-01'))).rejects.toThrow(
      'ends_before_start',
    ));
});
