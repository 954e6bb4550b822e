import { firstPlaceFrom } from '../calendar/occurrences';
import { rewriteFrom, rulesFrom } from '../calendar/series';
import type { Meeting, Plan } from '../records';
import { isSettled, saveSeries } from './series';
import type { Workspace } from './workspace';

/**
 * Rewrites, or with null ends, a client's series from a moment on. Returns the stored meetings
 * still to come, with cancelled ones that may be restored, for the caller to change in its own way.
 */
export async function rewriteFuture(
  rows: Workspace,
  clientId: string,
  from: number,
  rewrite: (plan: Plan) => Plan | null,
): Promise<Meeting[]> {
  const next = (plan: Plan) => (plan.clientIds.includes(clientId) ? rewrite(plan) : plan);
  for (const series of await rows.linkedTo('series', clientId)) {
    const slot = firstPlaceFrom(series, from)?.slot;
    if (slot === undefined) continue;
    if (rulesFrom(series.rules, slot).every(({ plan }) => next(plan) === plan)) continue;
    const rewritten = rewriteFrom(series, slot, (rule) => {
      const plan = next(rule.plan);
      return plan && { ...rule, plan };
    });
    await saveSeries(rows, rewritten);
  }
  const stored = await rows.linkedTo('meeting', clientId);
  return stored.filter((meeting) => !isSettled(meeting) && meeting.start >= from);
}
