import { randomUUID } from 'node:crypto';
import { DAY } from '@/domain/time/days';
import { stories } from '@/server/demo/practice';
import { changePractice } from '@/server/sync/practice-writer';
import { signIn } from '../support/server';
import { shiftClock } from './clock';
import { starting, wordsOf } from './tour';

/**
 * Takes a new account from the sign-in screen through what a full and healthy practice never
 * shows, calling `look` on each: empty lists, failures, a conflict, the lock and the end of access.
 */
export async function tourStates(app, language, look) {
  const w = wordsOf(language);
  const { page, server } = app;
  const [note, ...endings] = stories[language].clients.anna.notes;
  const press = (text) => app.press(starting(text));
  const stop = (name, landmark) => app.see(starting(landmark)).then(() => look(name));

  const email = `maria.${randomUUID().slice(0, 8)}@example.org`;
  await stop('sign-in', w.code.get);
  await app.fill(w.signIn.email, email);
  await press(w.code.get);
  await stop('sign-in-code', w.code.sent);
  await app.fill(w.code.label, server.inbox.codeFor(email));
  await press(w.signIn.submit);

  await stop('empty-home', w.home.empty);
  for (const [tab, landmark] of Object.entries({
    calendar: '10:00',
    clients: w.clients.empty,
    inquiries: w.inquiries.empty,
    money: w.money.year,
  })) {
    await app.tab(w.tabs[tab]);
    await stop(`empty-${tab}`, landmark);
  }
  await app.visit(`/client/${randomUUID()}`);
  await stop('gone', w.common.gone);
  await app.visit('/journal');
  await stop('empty-journal', w.journal.empty);

  const saved = () => app.see(new RegExp(`· ${w.saveStatus.saved}$`));
  await press(w.journal.new);
  await app.setDiskFull(true);
  await app.fill(w.journal.text, note);
  await stop('failed-save', w.journal.saveFailed);
  await app.setDiskFull(false);
  await press(w.common.tryAgain);
  await saved();
  const entryPath = new URL(page.url()).pathname;
  await app.visit('/outbox');
  await app.see(w.outbox.empty);

  await app.goOffline();
  await app.visit(entryPath);
  await app.fill(w.journal.text, `${note}\n\n${endings[0]}`);
  await saved();
  const account = await server.context.accounts.findByEmail(email);
  await changePractice(server.context, account, (rows) =>
    rows.patch('entry', entryPath.split('/').at(-1), { body: `${note}\n\n${endings[1]}` }),
  );
  const colleague = await server.context.accounts.findByEmail((await signIn(server)).email);
  await app.visit('/settings/public-page');
  await app.fill(w.page.slug, colleague.slug);
  await press(w.common.save);
  await stop('page-unsent', w.page.unsent);
  await app.visit('/outbox');
  await stop('outbox-offline', w.connection.offline);
  await app.goOnline();
  await stop('outbox-failed', w.outbox.discard);

  await app.visit('/');
  await stop('home-with-conflict', w.conflict.text);
  await press(w.conflict.compare);
  await stop('conflict', w.conflict.keepBoth);

  const otherTab = await page.context().newPage();
  await otherTab.goto(server.url);
  await app.press(w.boot.takeOver, otherTab);
  await stop('other-tab', w.boot.otherTab.title);
  await otherTab.close();

  server.clock.offset += 20 * DAY;
  await shiftClock(page.context(), server.clock.offset);
  await app.visit('/');
  await stop('read-only', w.access.banner);
  await press(w.booking.new);
  await stop('access-ended', w.access.readOnly);

  await app.visit('/settings/lock');
  for (const label of [w.lock.passcode, w.lock.repeat]) await app.fill(label, 'quiet armchair');
  await press(w.lock.turnOn);
  await press(w.lock.now);
  await stop('locked', w.lock.locked);

  await app.loseKey();
  await stop('key-missing', w.boot.keyMissing.title);
}
