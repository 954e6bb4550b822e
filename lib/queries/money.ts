import { heldHours } from '@/domain/calendar/meetings';
import { byId } from '@/domain/collections';
import { chargesIn, type PaymentState } from '@/domain/money/charges';
import { incomeOfYear } from '@/domain/money/tax';
import {
  debtsIn,
  monthlyFlow,
  spendingIn,
  totalOf,
  totalsOf,
  type Books,
} from '@/domain/money/totals';
import { byName } from '@/domain/people/names';
import { monthRange, plusMonths, yearRange, type DayRange, type Month } from '@/domain/time/days';
import { spanOfDays } from '@/domain/time/zones';
import type { Reader } from '../db/database';
import { labels } from '../db/indexing';
import { ofKind, readRecords, recordById, withLabel } from '../db/records';
import { meetingsIn, storedMeetingsIn } from './meetings';
import { peopleOf } from './people';

export const datedWithin = <K extends 'expense' | 'package'>(
  reader: Reader,
  kind: K,
  { from, to }: DayRange,
) =>
  readRecords(
    reader,
    kind,
    ofKind(kind).where('at', '>=', Date.parse(from)).where('at', '<=', Date.parse(to)),
  );

const readBooks = async (
  reader: Reader,
  days: DayRange,
  timeZone: string,
  meetingsOf = meetingsIn,
): Promise<Books> => {
  const [meetings, expenses] = await Promise.all([
    meetingsOf(reader, spanOfDays(days, timeZone)),
    datedWithin(reader, 'expense', days),
  ]);
  return { meetings, expenses, timeZone };
};

export const readDebts = async (reader: Reader) =>
  debtsIn(await readRecords(reader, 'meeting', withLabel(labels.unpaid)));

export const readMonthTotals = async (reader: Reader, month: Month, timeZone: string) =>
  totalsOf(await readBooks(reader, monthRange(month), timeZone));

export async function readEarlierDebt(reader: Reader, month: Month, timeZone: string) {
  const { start } = spanOfDays(monthRange(month), timeZone);
  return totalOf(
    debtsIn(
      await readRecords(reader, 'meeting', withLabel(labels.unpaid).where('labels.at', '<', start)),
    ),
  );
}

export const readCategories = async (reader: Reader) =>
  (await readRecords(reader, 'category')).sort(
    (a, b) => Number(!a.builtIn) - Number(!b.builtIn) || byName(a, b),
  );

export type MonthOfMoney = Awaited<ReturnType<typeof readMoney>>;

export async function readMoney(reader: Reader, month: Month, timeZone: string) {
  const books = await readBooks(reader, monthRange(month), timeZone);
  const debts = await readDebts(reader);
  return {
    totals: totalsOf(books),
    spending: spendingIn(books),
    earlierDebt: await readEarlierDebt(reader, month, timeZone),
    debts,
    categories: byId(await readCategories(reader)),
    people: await peopleOf(reader, [
      ...debts,
      ...books.meetings.filter(({ direction }) => direction === 'expense'),
    ]),
  };
}

/** Twelve months up to `last`. Only what is paid counts, and a paid occurrence is always stored. */
export async function readYearFlow(reader: Reader, last: Month, timeZone: string) {
  const months = Array.from({ length: 12 }, (_, index) => plusMonths(last, index - 11));
  const days = { from: monthRange(months[0]!).from, to: monthRange(last).to };
  return monthlyFlow(await readBooks(reader, days, timeZone, storedMeetingsIn), months);
}

export async function readCharges(
  reader: Reader,
  month: Month,
  state: PaymentState,
  timeZone: string,
) {
  const meetings = await meetingsIn(reader, spanOfDays(monthRange(month), timeZone));
  const charges = chargesIn(meetings, 'income').filter((charge) => charge.state === state);
  return {
    charges,
    people: await peopleOf(
      reader,
      charges.map(({ meeting }) => meeting),
    ),
  };
}

export const readExpense = async (reader: Reader, id: string | undefined) => ({
  expense: await recordById(reader, 'expense', id),
  categories: await readCategories(reader),
});

export async function readIncome(reader: Reader, year: number) {
  const meetings = await readRecords(reader, 'meeting', withLabel(labels.received(year)));
  const income = incomeOfYear(
    year,
    meetings,
    await datedWithin(reader, 'package', yearRange(year)),
  );
  return {
    income,
    people: await peopleOf(
      reader,
      income.filter(({ receiptIssued }) => !receiptIssued),
    ),
  };
}

export const readHours = async (
  reader: Reader,
  days: DayRange,
  minutesInHour: number,
  timeZone: string,
) => heldHours(await storedMeetingsIn(reader, spanOfDays(days, timeZone)), minutesInHour);
