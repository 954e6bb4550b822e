import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { limits } from '@/domain/limits';
import { HOUR } from '@/domain/time/days';
import { startTestServer } from '../support/server';
import { openPractice } from './support/practice';

const MARKUP = '"></textarea><script>alert(1)</script>';
const inquiry = { name: 'Роман', contact: '+7 912 000-11-22', message: 'Трудно спать' };

let server, practice, slug;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  server.clock.offset += HOUR;
  practice = await openPractice(server);
  slug = practice.user.publicPageSlug;
  await editPage({ enabled: true, displayName: 'Мария Орлова' });
});
afterAll(() => server.stop());

const editPage = (patch) => practice.act({ type: 'page.update', patch });
async function visit(path, options) {
  const response = await fetch(server.url + path, options);
  return { status: response.status, html: await response.text() };
}
const submit = (fields, path = `/p/${slug}`) =>
  visit(path, {
    method: 'POST',
    body: new URLSearchParams({ ...inquiry, consent: 'on', website: '', ...fields }),
  });
const letters = () => server.inbox.mail.filter(({ to, code }) => to === practice.email && !code);

test('the page is a plain form, in her language, that loads nothing', async () => {
  await editPage({ language: 'en' });
  const { html } = await visit(`/p/${slug.toUpperCase()}`);
  expect(html).toMatch(/lang="en"[^]*<h1>Мария Орлова[^]*<form/);
  expect(html).not.toMatch(/<script|<link|src=|url\(|https?:/);
});

test('an unknown page, a new one that is still off and a slug given up all look the same', async () => {
  const { user } = await openPractice(server);
  await editPage({ slug: 'maria' });
  const tryAll = (name) =>
    Promise.all([
      visit(`/p/${name}`),
      submit({}, `/p/${name}`),
      submit({}, `/api/public/${name}/inquiries`),
    ]);
  const unknown = await tryAll('nobody');
  expect(unknown.map(({ status }) => status)).toEqual([404, 404, 404]);
  for (const name of [user.publicPageSlug, slug]) expect(await tryAll(name)).toEqual(unknown);
  expect((await visit('/p/maria')).status).toBe(200);
});

test('a form reaches an open app, also after access has ended', async () => {
  server.clock.offset += 15 * 24 * HOUR;
  const waiting = practice.api.pull({ since: await practice.cursor(), wait: 25 });
  expect((await submit()).html).toContain('Заявка отправлена');
  expect((await waiting).rows).toMatchObject([
    { data: { ...inquiry, status: 'new', source: 'page' } },
  ]);
});

test('her own site can post JSON from another origin', async () => {
  const url = `${server.url}/api/public/${slug}/inquiries`;
  const headers = { origin: 'https://maria.test', 'content-type': 'application/json' };
  for (const response of [
    await fetch(url, {
      method: 'OPTIONS',
      headers: { origin: headers.origin, 'access-control-request-method': 'POST' },
    }),
    await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ ...inquiry, consent: true }),
    }),
  ])
    expect([response.ok, response.headers.get('access-control-allow-origin')]).toEqual([true, '*']);
  expect(await practice.records('inquiry')).toMatchObject([inquiry]);
});

test('a double submit is one inquiry, and a bot is thanked for none', async () => {
  const [thanks, ...others] = await Promise.all([
    submit(),
    submit(),
    submit({ name: 'Bot', website: 'spam.test' }),
  ]);
  expect(others).toEqual([thanks, thanks]);
  expect(await practice.records('inquiry')).toMatchObject([inquiry]);
});

test('an error stands beside its field and keeps what was typed', async () => {
  for (const [name, typed] of Object.entries({
    name: ' ',
    contact: '',
    consent: '',
    message: 'я'.repeat(limits.message + 1),
  })) {
    const { status, html } = await submit({ [name]: typed });
    expect(status).toBe(400);
    expect(html.match(/id="\w+-problem"/g)).toEqual([`id="${name}-problem"`]);
    for (const value of Object.values({ ...inquiry, [name]: typed })) expect(html).toContain(value);
  }
  expect(await practice.records('inquiry')).toEqual([]);
});

test('markup stays text on every page and in the inquiry', async () => {
  await editPage({ displayName: MARKUP, about: MARKUP });
  const fields = { name: MARKUP, contact: MARKUP, message: MARKUP };
  for (const { html } of [
    await visit(`/p/${slug}`),
    await submit({ ...fields, consent: '' }),
    await submit(fields),
  ]) {
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  }
  expect(await practice.records('inquiry')).toMatchObject([fields]);
});

test('a flood stops at ten an hour and brings one letter, which names no one', async () => {
  for (let count = 0; count < 10; count++) await submit({ message: `Трудно спать ${count}` });
  expect(await submit()).toEqual({ status: 429, html: expect.stringContaining(inquiry.message) });
  expect(await practice.records('inquiry')).toHaveLength(10);
  await vi.waitUntil(() => letters().length, 20_000);
  expect(letters()).toHaveLength(1);
  expect(letters()[0].subject + letters()[0].text).not.toMatch(/Роман|912|спать/);
});

test('no letter is sent once she turns them off, and a failed one loses no inquiry', async () => {
  const sendMail = vi.spyOn(server.context, 'sendMail').mockRejectedValue(new Error('No mail'));
  onTestFinished(() => sendMail.mockRestore());
  await editPage({ emailOnInquiry: false });
  await submit();
  await editPage({ emailOnInquiry: true, language: 'en' });
  await submit({ name: 'Roman' });
  await vi.waitUntil(() => sendMail.mock.calls.length, 20_000);
  expect(sendMail.mock.calls).toMatchObject([[{ subject: 'A new inquiry in Kreslo' }]]);
  expect(await practice.records('inquiry')).toHaveLength(2);
});
