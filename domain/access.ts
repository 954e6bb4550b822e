import { addMonths } from 'date-fns/addMonths';
import { MONTHLY_CREDITS, type User } from './api/account';
import { DAY, daysBetween, dateOf, dayOfDate } from './time/days';
import { dayAt } from './time/zones';

export const CREDIT_PERIOD = 30 * DAY;
export const ACCESS_WARNING = 7 * DAY;

export type Credits = Pick<User, 'creditsMonthly' | 'creditsMonthlyResetAt' | 'creditsPurchased'>;
export type CreditPool = 'creditsMonthly' | 'creditsPurchased';

/** Monthly credits return to ten every thirty days, and never roll over. */
export function creditsAt(
  { creditsMonthly, creditsMonthlyResetAt, creditsPurchased }: Credits,
  now: number,
): Credits {
  const resets = Math.max(0, Math.floor((now - creditsMonthlyResetAt) / CREDIT_PERIOD) + 1);
  return {
    creditsMonthly: resets ? MONTHLY_CREDITS : creditsMonthly,
    creditsMonthlyResetAt: creditsMonthlyResetAt + resets * CREDIT_PERIOD,
    creditsPurchased,
  };
}

export const poolToSpend = (credits: Credits) =>
  (['creditsMonthly', 'creditsPurchased'] as const).find((pool) => credits[pool] > 0);

/** The length of so many calendar months, counted from a moment. */
export function monthsFrom(start: number, months: number) {
  const day = dayAt(start, 'UTC');
  return daysBetween(day, dayOfDate(addMonths(dateOf(day), months))) * DAY;
}
