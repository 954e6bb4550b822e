import en from '@/lib/i18n/locales/en.json';
import ru from '@/lib/i18n/locales/ru.json';
import { stories } from '@/server/demo/practice';

export const locales = { en: 'en-GB', ru: 'ru-RU' };
export const wordsOf = (language) => ({ en, ru })[language];

export const starting = (text) => new RegExp(`^${text.split('{{')[0].replace(/[()+?.]/g, '\\$&')}`);

/**
 * Walks the screens of the demo's practice, calling `look` on each. With `editable`, as in a
 * seeded account, it opens the forms too.
 */
export async function tour(app, language, look, { editable = false } = {}) {
  const w = wordsOf(language);
  const story = stories[language];
  const press = (text) => app.press(starting(text));
  const wide = app.page.viewportSize().width >= 900;
  const stop = async (name, landmark) => {
    await app.see(starting(landmark));
    await look(name);
  };
  const back = async () => {
    const here = app.page.url();
    await app.press(w.common.back);
    await app.page.waitForURL((url) => url.href !== here);
  };
  const peek = async (button, name, landmark, further?) => {
    await press(button);
    await stop(name, landmark);
    await further?.();
    if (await app.sheet.count()) await app.press(w.common.close);
    else await back();
  };
  const form = (...visit) => editable && peek(...visit);

  await stop('home', w.home.next);
  await press(w.home.looseEnds);
  await app.text(w.looseEnd.debt).last().scrollIntoViewIfNeeded();
  await stop('loose-ends', w.looseEnd.unmarked);
  await peek(w.home.journal, 'journal', story.clients.anna.name);
  await peek(w.home.whoPaid, 'group-meeting', w.group.attends, () =>
    form(w.meeting.edit, 'group-editor', w.booking.paidBy),
  );
  await peek('14:00', 'meeting', w.meeting.clientTime, async () => {
    await form(w.meeting.edit, 'meeting-editor', w.booking.duration, async () => {
      await peek(w.common.date, 'day-picker', '17');
      await peek(w.booking.start, 'time-picker', w.picker.minutes);
      await peek(w.booking.client, 'client-picker', story.clients.boris.name);
    });
    await form(w.cancel.action, 'scope', w.scope.following, async () => {
      await press(w.scope.this);
      await stop('late-cancellation', w.cancel.late);
    });
  });
  await peek(w.search.title, 'search-start', w.search.start, async () => {
    await app.fill(w.search.label, story.clients.anna.tags[0]);
    await stop('search', w.searchGroup.entry);
  });

  await app.tab(w.tabs.calendar);
  for (const view of ['day', 'week', 'month', 'agenda']) {
    await app.pick(w.calendarView[view]);
    await stop(`calendar-${view}`, '10:00');
  }
  await form(w.timeOff.title, 'time-off', w.timeOff.meetings);

  await app.tab(w.tabs.clients);
  await stop('clients', story.clients.boris.name);
  await press(story.clients.anna.name);
  await stop('client', story.summary);
  await form(w.clients.edit, 'client-editor', w.clients.aliasHint);
  await form(w.package.new, 'package', w.package.hint);
  for (const kind of ['analysis', 'prep', 'review'])
    await peek(w.analysisKind[kind], `draft-${kind}`, story.drafts[kind][0][0]);
  await app.text(story.clients.anna.notes[1]).click();
  await stop('entry', story.pdf);
  await peek(story.photo, 'photo', '100%');
  await peek(story.pdf, 'pdf', '100%');
  for (const [kind, landmark] of editable
    ? [
        ['prep', w.analysis.outgoing],
        ['review', story.clients.anna.name],
      ]
    : []) {
    await press(w.analysis.action);
    await app.sheet.waitFor();
    await app.press(starting(w.analysisKind[kind]), app.sheet);
    await stop(`send-${kind}`, landmark);
    await back();
  }
  await back();
  if (!wide) await back();

  await app.tab(w.tabs.inquiries);
  await stop('inquiries', story.inquiries[1][0]);
  await form(w.inquiries.new, 'inquiry-editor', w.inquiries.contact);
  await press(story.inquiries[0][0]);
  await stop('inquiry', w.inquiries.convert);
  if (!wide) await back();

  await app.tab(w.tabs.money);
  await stop('money', w.money.year);
  await app.text(w.categories.title).scrollIntoViewIfNeeded();
  await look('money-chart');
  await peek(w.payment.unpaid, 'unpaid', story.clients.gleb.name);
  await peek(story.clients.gleb.name, 'debt', w.money.settleAll);
  await peek(w.tax.title, 'tax', w.tax.income);
  await peek(w.hours.title, 'hours', w.hours.total);
  await peek(w.categories.title, 'categories', story.category);
  await form(w.money.newExpense, 'expense', w.money.category);
  await form(w.price.title, 'price', w.price.clients);

  await peek(w.settings.title, 'settings', w.settings.safety, async () => {
    await peek(w.access.title, 'access', w.access.noRenewal);
    await peek(w.outbox.title, 'outbox', w.outbox.empty);
    await peek(w.page.title, 'public-page', w.page.copy);
    await peek(w.tax.title, 'tax-settings', w.tax.enable);
    await peek(w.privacy.title, 'privacy', w.privacy.operator);
    await form(w.lock.title, 'lock', w.lock.turnOn);
    await form(w.devices.title, 'devices', w.devices.current);
    await form(w.staff.title, 'staff-log', w.staff.empty);
    await form(w.export.title, 'export', w.export.warning);
    await form(w.deleteAccount.title, 'delete-account', w.deleteAccount.exportFirst);
  });
}
