import { Readable } from 'node:stream';
import type { Language } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { openAccount } from '@/server/accounts/sign-in-routes';
import type { Context } from '@/server/context';
import { withEntitlements } from '@/server/credits/ledger';
import { demoPractice, readDemoFiles } from '@/server/demo/practice';
import { writeSealedFile } from '@/server/media/media-folder';
import { changePractice } from '@/server/sync/practice-writer';

/** Gives an address an editable copy of the demo practice, unless it already has an account. */
export async function seedPractice(
  context: Context,
  email: string,
  timeZone: string,
  language: Language = 'ru',
) {
  const existing = await context.accounts.findByEmail(email);
  if (existing) return existing;

  const account = await openAccount(context, { email, language, timeZone });
  const files = await readDemoFiles(context.parts.demoFilesDir);
  const practice = await demoPractice({
    language,
    timeZone,
    slug: account.slug,
    now: context.now(),
    files,
  });
  for (const { id } of practice.filter(({ kind }) => kind === 'attachment')) {
    await writeSealedFile(context.mediaDir, account, id, Readable.from(files.get(id)!));
    await context.db.insertInto('files').values({ accountId: account.id, id }).execute();
  }
  await changePractice(context, account, async (rows) => {
    for (const { kind, data } of practice) if (data) rows.put(kind, data);
  });
  await withEntitlements(context, account.id, ({ accessFrom, setAccessUntil }) =>
    setAccessUntil(accessFrom + 365 * DAY),
  );
  return account;
}
