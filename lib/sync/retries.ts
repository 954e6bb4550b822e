import { ApiError } from '@/domain/api/errors';
import type { Retries } from '../db/schema';
import type { Device } from '../device';

const MOST_ATTEMPTS = 5;
const WAITING_STATUSES = [401, 402, 425, 426, 429, 502, 503, 504];

export const freshRetries: Retries = { attempts: 0, retryAt: 0, error: null };

/** Nothing is wrong with the request itself, so it waits and spends no retry. */
export const onlyDelays = (error: unknown) =>
  !(error instanceof ApiError) || WAITING_STATUSES.includes(error.status);

export const mayPass = ({ status }: ApiError) => status === 500 || status === 409;

export function afterFailure(
  { clock, random }: Device,
  before: Retries,
  error: ApiError,
  retries = mayPass(error),
) {
  const attempts = before.attempts + 1;
  const retryAt = Math.round(clock() + 2 ** attempts * 500 * (1 + random()));
  return { failed: !retries || attempts >= MOST_ATTEMPTS, attempts, retryAt, error: error.code };
}

const LONGEST_WAIT = 2 ** MOST_ATTEMPTS * 1000;

/** Zero when due. A wait longer than any backoff means that the clock was set back. */
export function waitOf({ retryAt }: Retries, now: number) {
  const wait = retryAt - now;
  return wait > 0 && wait <= LONGEST_WAIT ? wait : 0;
}
