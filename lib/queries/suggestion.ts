import type { Plan } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import type { Reader } from '../db/database';
import { readLastPlan } from './booking';
import { meetingsIn } from './meetings';

/** The last plan with the same people, or else a blank one at the price that she last asked of anyone. */
export async function readSuggestion(reader: Reader, blank: Plan, start: number, now: number) {
  const { type, clientIds } = blank;
  const last = await readLastPlan(reader, { type, clientIds, start }, now);
  if (last || type !== 'client' || !clientIds.length)
    return { found: last !== null, plan: last ?? blank };
  const recent = await meetingsIn(reader, { start: now - 14 * DAY, end: now + 7 * DAY });
  const alike = recent.filter(
    (meeting) =>
      meeting.type === type && meeting.amount > 0 && meeting.clientIds.length === clientIds.length,
  );
  return {
    found: false,
    plan: { ...blank, amount: alike.sort((a, b) => a.createdAt - b.createdAt).at(-1)?.amount ?? 0 },
  };
}
