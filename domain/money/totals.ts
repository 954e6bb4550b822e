import { byStart } from '../calendar/meetings';
import { groupBy, sumOf } from '../collections';
import { builtInCategoryId } from '../ids';
import type { Expense, Meeting, Package } from '../records';
import { monthOf, type Day, type Month } from '../time/days';
import { dayAt } from '../time/zones';
import { chargesIn, isDirect, type Charge, type PaymentState } from './charges';

export const totalOf = (items: readonly { amount: number }[]) =>
  sumOf(items, (item) => item.amount);

/** A line of the expense list: an expense, or a paid meeting that cost her money. */
export type Spending = { id: string; date: Day; amount: number; categoryId: string | null } & (
  { expense: Expense } | { meeting: Meeting }
);

export type Books = { meetings: Meeting[]; expenses: Expense[]; timeZone: string };

export function spendingIn({ meetings, expenses, timeZone }: Books): Spending[] {
  const onMeetings = chargesIn(meetings, 'expense')
    .filter((charge) => charge.state === 'paid')
    .map(({ meeting, amount }) => ({
      id: meeting.id,
      date: dayAt(meeting.start, timeZone),
      amount,
      categoryId: meeting.type === 'supervision' ? builtInCategoryId('supervision') : null,
      meeting,
    }));
  return [...expenses.map((expense) => ({ ...expense, expense })), ...onMeetings].sort(
    (a, b) => Date.parse(b.date) - Date.parse(a.date),
  );
}

export function totalsOf(books: Books) {
  const income = chargesIn(books.meetings, 'income');
  const total = (state: PaymentState) => {
    const charges = income.filter((charge) => charge.state === state);
    return { amount: totalOf(charges), count: new Set(charges.map(({ meeting }) => meeting)).size };
  };
  const paid = total('paid');
  const spent = totalOf(spendingIn(books));
  return {
    paid,
    unpaid: total('unpaid'),
    expected: total('expected'),
    spent,
    net: paid.amount - spent,
  };
}
export type Totals = ReturnType<typeof totalsOf>;

export function monthlyFlow({ meetings, expenses, timeZone }: Books, months: readonly Month[]) {
  const meetingsOf = groupBy(meetings, ({ start }) => monthOf(dayAt(start, timeZone)));
  const expensesOf = groupBy(expenses, ({ date }) => monthOf(date));
  return months.map((month) => {
    const { paid, spent } = totalsOf({
      meetings: meetingsOf.get(month) ?? [],
      expenses: expensesOf.get(month) ?? [],
      timeZone,
    });
    return { month, income: paid.amount, spent };
  });
}

export type Debt = { clientId: string | null; amount: number; charges: Charge[] };

/** Who owes what, the largest debt first, each with its oldest charge first. */
export function debtsIn(meetings: readonly Meeting[]): Debt[] {
  const unpaid = chargesIn([...meetings].sort(byStart), 'income').filter(
    (charge) => charge.state === 'unpaid',
  );
  return [...groupBy(unpaid, (charge) => charge.clientId)]
    .map(([clientId, charges]) => ({ clientId, amount: totalOf(charges), charges }))
    .sort((a, b) => b.amount - a.amount);
}

/** What was received less what was charged: above zero a client has prepaid, below it they owe. */
export function balanceOf(
  clientId: string,
  meetings: readonly Meeting[],
  packages: readonly Package[],
) {
  const charges = chargesIn(meetings, 'income').filter((charge) => charge.clientId === clientId);
  const received =
    totalOf(charges.filter((charge) => isDirect(charge.payment))) +
    totalOf(packages.filter((bought) => bought.clientId === clientId));
  return received - totalOf(charges.filter((charge) => charge.earned));
}
