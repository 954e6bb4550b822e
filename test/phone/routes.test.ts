import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { textHash } from '@/domain/ids';
import { act as edit, setPreferences } from '@/lib/editing';
import { chooseLanguage, i18n } from '@/lib/i18n';
import { meetingKey } from '@/lib/queries/meetings';
import { boot } from '@/lib/session/lifecycle';
import { ru as story } from '@/server/demo/story-ru';
import { loadRoutes, open, openSignedIn, press, see, showApp, words } from './support/app';
import { emit, phone } from './support/phone';
import { eventually, services, stored } from './support/session';

const anna = story.clients.anna;

async function conflictedCopyOf({ id, clientId, createdAt }) {
  const owner = { clientId, createdAt, meeting: null };
  await edit({
    type: 'entry.save',
    id,
    owner,
    body: 'Другой текст',
    version: 0,
    baseHash: textHash('?'),
  });
  return eventually(async () => (await stored('entry')).find(({ copyOf }) => copyOf).id);
}

/** For each route: something that it shows once it has loaded, and its parameters. */
async function visits() {
  const first = async (kind, fits?) => (await stored(kind)).find(fits ?? Boolean);
  const client = (await first('client', ({ name }) => name === anna.name)).id;
  const entry = await first('entry', ({ body }) => body === anna.notes[1]);
  const inquiry = await first('inquiry', ({ status }) => status === 'new');
  const draft = await first('draft');
  const attachment = await first('attachment');
  const meeting = await first('meeting', ({ clientIds }) => clientIds.join() === client);
  const copyId = await conflictedCopyOf(await first('entry', ({ body }) => body === anna.notes[0]));
  return {
    '/': [words.home.next],
    '/access': [words.access.noRenewal],
    '/analysis/[id]': [draft.lines[0].text, { id: draft.id }],
    '/analysis/review': [anna.name, { client }],
    '/analysis/send': [words.analysis.outgoing, { kind: 'analysis', entries: entry.id }],
    '/attachment/[id]': [attachment.name, { id: attachment.id }],
    '/calendar': ['10:00'],
    '/client/[id]': [story.summary, { id: client }],
    '/client/edit': [words.clients.aliasHint, { id: client }],
    '/client/package': [words.package.hint, { client }],
    '/clients': [story.clients.boris.name],
    '/conflict/[id]': [words.conflict.title, { id: copyId }],
    '/entry/[id]': [story.pdf, { id: entry.id }],
    '/inquiries': [inquiry.name],
    '/inquiry/[id]': [words.inquiries.convert, { id: inquiry.id }],
    '/inquiry/new': [words.inquiries.contact],
    '/journal': [anna.name],
    '/legal/privacy': [words.privacy.operator],
    '/meeting/[address]': [words.meeting.payment, { address: meetingKey(meeting) }],
    '/meeting/edit': [words.booking.duration, { client }],
    '/money': [words.money.year],
    '/money/categories': [story.category],
    '/money/expense': [words.money.category],
    '/money/hours': [words.hours.total],
    '/money/meetings': [story.clients.gleb.name, { payment: 'unpaid' }],
    '/money/price': [words.price.clients],
    '/money/tax': [words.tax.income],
    '/outbox': [words.outbox.empty],
    '/search': [words.search.start],
    '/settings': [words.settings.safety],
    '/settings/delete-account': [words.deleteAccount.exportFirst],
    '/settings/devices': [words.devices.current],
    '/settings/export': [words.export.warning],
    '/settings/lock': [words.lock.phoneText],
    '/settings/public-page': [words.page.copy],
    '/settings/staff-log': [words.staff.empty],
    '/settings/tax': [words.tax.enable],
    '/time-off': [words.timeOff.meetings],
  };
}

const pathsInApp = loadRoutes()
  .keys()
  .filter((file) => !/\/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

/** A phone throws on text outside a Text, where a browser just shows it. */
const looseText = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap((child) => (typeof child === 'string' ? child : looseText(child)));

it('opens every route of a lived-in practice', async () => {
  await openSignedIn('/', { livedIn: true });
  const wanted = await visits();
  expect([...Object.keys(wanted), '/auth/sign-in'].sort()).toEqual(pathsInApp.sort());

  for (const [pathname, [landmark, params]] of Object.entries(wanted)) {
    open({ pathname, params });
    await see(landmark.split('{{')[0], { exact: false });
    expect([pathname, looseText({ children: [screen.toJSON()].flat() })]).toEqual([pathname, []]);
    expect(screen.queryByText(words.problem.local_failure)).toBeNull();
    if (router.canGoBack()) act(router.back);
  }
});

it('reminds of meetings by their time alone, and opens one on a tap', async () => {
  await openSignedIn('/', { livedIn: true });
  await setPreferences({ reminderMinutes: 10 });
  await eventually(() => expect(phone.scheduledNotifications).toHaveLength(50));
  for (const { content } of phone.scheduledNotifications) {
    expect(content.title).toBe(words.notifications.reminder);
    expect(content.body).toMatch(/^It starts at \d\d:\d\d\.$/);
  }
  const [request] = phone.scheduledNotifications;
  act(() => emit('notification tapped', { notification: { request } }));
  await see(words.meeting.edit);
});

it('starts at sign-in, and opens the demo from there in Russian', async () => {
  await boot(services);
  showApp();
  await press(words.signIn.otherLanguage);
  await press(i18n.t('signIn.demo'));
  await see(anna.name);
  expect([1, 2, 5, 21].map((count) => i18n.t('common.meetings', { count }))).toEqual([
    '1 встреча',
    '2 встречи',
    '5 встреч',
    '21 встреча',
  ]);
  act(() => chooseLanguage('en'));
});
