import type { FastifyBaseLogger } from 'fastify';
import { DAY, HOUR } from '@/domain/time/days';
import { closeOverdueJobs } from './analysis/jobs';
import type { Context } from './context';
import { finishAccountDeletions } from './erasure/erase';
import { extractWaitingText } from './media/extraction';
import { removeAbandonedUploads, removeDeletedFiles } from './media/media-folder';
import { collectGoogleRefunds, type Stores } from './purchases/purchases';

async function sweep(context: Context) {
  const { db, now, mediaDir } = context;
  await db.deleteFrom('rateLimits').where('resetAt', '<', now()).execute();
  await db
    .deleteFrom('codes')
    .where('sentAt', '<', now() - DAY)
    .execute();
  await finishAccountDeletions(context);
  await removeDeletedFiles(context);
  await removeAbandonedUploads(mediaDir);
}

/** Work off the request path. Every chore is safe to run on several instances at once. */
export function startHousekeeping(
  context: Context,
  { google_play }: Stores,
  log: FastifyBaseLogger,
) {
  const stopping = new AbortController();

  function repeat(interval: number, chore: () => Promise<unknown>) {
    let running = Promise.resolve();
    let queued = false;
    const run = () => {
      if (queued) return;
      queued = true;
      running = running.then(async () => {
        queued = false;
        if (!stopping.signal.aborted)
          await chore().catch((err: unknown) => log.error({ err }, 'housekeeping failed'));
      });
    };
    const timer = setInterval(run, interval);
    run();
    return { run, finish: () => (clearInterval(timer), running) };
  }

  const extraction = repeat(30_000, () => extractWaitingText(context, stopping.signal));
  const chores = [
    extraction,
    repeat(5000, () => closeOverdueJobs(context)),
    repeat(HOUR, () => sweep(context)),
    ...(google_play ? [repeat(6 * HOUR, () => collectGoogleRefunds(context, google_play))] : []),
  ];

  return {
    extractNow: extraction.run,
    async stop() {
      stopping.abort();
      await Promise.all(chores.map((chore) => chore.finish()));
    },
  };
}
