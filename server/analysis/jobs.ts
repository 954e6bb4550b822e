import { setTimeout as sleep } from 'node:timers/promises';
import { poolToSpend } from '@/domain/access';
import { ApiError } from '@/domain/api/errors';
import type { DraftLine } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import type { Account } from '../accounts/account';
import type { Context } from '../context';
import { withEntitlements } from '../credits/ledger';
import { sealJson, unsealJson } from '../crypto/seal';
import type { Database } from '../db/schema';

type JobKey = { accountId: string; id: string };

const GRACE = 5000;
const POLL_INTERVAL = 250;
const ANSWER_LIFETIME = 30 * DAY;

export const findJob = (db: Database, { accountId, id }: JobKey) =>
  db
    .selectFrom('analysisJobs')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();

const runningJob = (db: Database, { accountId, id }: JobKey) =>
  db
    .updateTable('analysisJobs')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .where('state', '=', 'running');

/** Spends a credit on a new job. False if the job already exists, and so was paid for. */
export const startJob = (context: Context, job: JobKey, entryIds: string[]) =>
  withEntitlements(context, job.accountId, async ({ db, state, changeCredits }) => {
    if (await findJob(db, job)) return false;
    const pool = poolToSpend(state);
    if (!pool) throw new ApiError('no_credits');
    await changeCredits(pool, -1, `job ${job.id}`);
    const deadline = context.now() + context.settings.ANALYSIS_TIMEOUT_SECONDS * 1000 + GRACE;
    await db
      .insertInto('analysisJobs')
      .values({
        ...job,
        state: 'running',
        pool,
        period: state.creditsMonthlyResetAt,
        entryIds,
        deadline,
      })
      .execute();
    return true;
  });

export const finishJob = ({ db }: Context, account: Account, id: string, lines: DraftLine[]) =>
  runningJob(db, { accountId: account.id, id })
    .set({ state: 'done', lines: sealJson(account.key, `job/${id}`, lines) })
    .execute();

/** Only a running job can fail, which is what makes the refund happen once. */
export const failJob = (context: Context, job: JobKey) =>
  withEntitlements(context, job.accountId, async ({ db, state, changeCredits }) => {
    const failed = await runningJob(db, job)
      .set({ state: 'failed' })
      .returning(['pool', 'period'])
      .executeTakeFirst();
    if (!failed) return;
    const refilledSince =
      failed.pool === 'creditsMonthly' && failed.period !== state.creditsMonthlyResetAt;
    if (!refilledSince) await changeCredits(failed.pool, 1, `refund of job ${job.id}`);
  });

/** Waits for a job that this or another instance is running. */
export async function answerOf(context: Context, account: Account, id: string) {
  for (;;) {
    const job = await findJob(context.db, { accountId: account.id, id });
    if (job?.lines) return unsealJson<DraftLine[]>(account.key, `job/${id}`, job.lines);
    if (job?.state !== 'running')
      throw new ApiError(job?.state === 'failed' ? 'analysis_failed' : 'not_found');
    if (context.now() > job.deadline) await failJob(context, job);
    else await sleep(POLL_INTERVAL);
  }
}

/** Refunds the jobs of a server that was killed, and forgets answers that no device came for. */
export async function closeOverdueJobs(context: Context) {
  const { db, now } = context;
  const overdue = await db
    .selectFrom('analysisJobs')
    .select(['accountId', 'id'])
    .where('state', '=', 'running')
    .where('deadline', '<', now())
    .execute();
  for (const job of overdue) await failJob(context, job);
  await db
    .updateTable('analysisJobs')
    .set({ lines: null })
    .where('lines', 'is not', null)
    .where('deadline', '<', now() - ANSWER_LIFETIME)
    .execute();
}
