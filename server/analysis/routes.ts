import { randomUUID } from 'node:crypto';
import type { Workspace } from '@/domain/actions';
import { clientsOfEntry } from '@/domain/analysis';
import { ApiError } from '@/domain/api/errors';
import { analysisReply, analysisRequest, analysisTextProblem } from '@/domain/api/services';
import { HOUR } from '@/domain/time/days';
import { limitRate } from '../accounts/rate-limits';
import { requireAccess } from '../accounts/sessions';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readPractice } from '../sync/pg-rows';
import { answerOf, failJob, findJob, finishJob, startJob } from './jobs';
import { askProcessor } from './processor';

async function requireSendable(rows: Workspace, entryIds: string[]) {
  await rows.preload(entryIds);
  for (const id of entryIds) {
    const entry = await rows.find('entry', id);
    if (!entry) throw new ApiError('not_found', 'An entry is not in this account.');
    const clients = await clientsOfEntry(rows, entry);
    if (clients.some((client) => client.neverSend)) throw new ApiError('never_send');
  }
}

export function analysisRoutes(api: Api, context: Context) {
  api.post(
    '/analysis',
    {
      bodyLimit: 1024 * 1024,
      schema: {
        summary: 'Draft lines from masked text, for one credit',
        body: analysisRequest,
        response: { 200: analysisReply },
      },
    },
    async ({ session, body: { id = randomUUID(), kind, entryIds, text }, log }) => {
      const { account } = session;
      const job = { accountId: account.id, id };
      if (!(await findJob(context.db, job))) {
        const problem = analysisTextProblem(text);
        if (problem) throw new ApiError(problem);
        requireAccess(context, session);
        await requireSendable(readPractice(context.db, account), entryIds);
        if (!context.settings.ANALYSIS_URL) throw new ApiError('analysis_off');
        // Failed jobs cost her nothing, but they do cost the operator.
        await limitRate(context, { name: 'analysis', most: 60, per: HOUR }, account.id);

        if (await startJob(context, job, entryIds)) {
          try {
            const lines = await askProcessor(context.settings, kind, text);
            // The lines quote the entries, so they must not outlive one that was erased meanwhile.
            await requireSendable(readPractice(context.db, account), entryIds);
            await finishJob(context, account, id, lines);
          } catch (err) {
            log.warn({ err }, 'analysis failed');
            await failJob(context, job);
          }
        }
      }
      return { lines: await answerOf(context, account, id) };
    },
  );
}
