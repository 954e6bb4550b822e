import { execFile } from 'node:child_process';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { limits } from '@/domain/limits';
import { findAccount } from '../accounts/pg-accounts';
import type { Context } from '../context';
import { changePractice } from '../sync/practice-writer';
import { readSealedFile } from './media-folder';

const TIME_CAP = 30_000;
const MOST_TRIES = 3;

/** Null for a damaged, locked or too demanding file, which stays stored all the same. */
async function textOfPdf(nodeArguments: string[], pdf: Readable, signal: AbortSignal) {
  const reading = promisify(execFile)(process.execPath, nodeArguments, {
    // The reader parses a stranger's bytes, so it is given none of the server's secrets.
    env: {} as NodeJS.ProcessEnv,
    timeout: TIME_CAP,
    killSignal: 'SIGKILL',
    maxBuffer: limits.extractedText * 4,
    signal,
  });
  const [read] = await Promise.allSettled([reading, pipeline(pdf, reading.child.stdin!)]);
  return read.status === 'fulfilled' ? read.value.stdout : null;
}

/** A claim lapses, so a file that a killed instance was reading is read again. */
async function claimNext({ db, now }: Context) {
  const { rows } = await sql<{ accountId: string; id: string }>`
    update files set
      extract_at = case when extract_tries + 1 < ${MOST_TRIES} then ${now() + 2 * TIME_CAP}::bigint end,
      extract_tries = extract_tries + 1
    where (account_id, id) = (
      select account_id, id from files where extract_at <= ${now()} order by extract_at limit 1 for update skip locked
    )
    returning account_id, id
  `.execute(db);
  return rows[0];
}

export async function extractWaitingText(context: Context, signal: AbortSignal) {
  for (let file; !signal.aborted && (file = await claimNext(context));) {
    const { accountId, id } = file;
    const account = await findAccount(context, 'id', accountId);
    if (!account) continue;
    const pdf = await readSealedFile(context.mediaDir, account, id);
    const extractedText = await textOfPdf(context.parts.pdfTextArguments, pdf, signal);
    if (signal.aborted) return;
    await changePractice(context, account, async (rows) => {
      if (extractedText && (await rows.find('attachment', id)))
        await rows.patch('attachment', id, { extractedText });
    });
    await context.db
      .updateTable('files')
      .set({ extractAt: null })
      .where('accountId', '=', accountId)
      .where('id', '=', id)
      .execute();
  }
}
