import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { PROTOCOL_HEADER } from '@/domain/api/sync';
import { DAY } from '@/domain/time/days';
import { Unreachable } from '@/lib/api';
import { backends, startInMemory } from './support/backends';
import { createClient, openPractice, outcomeOf, saveEntry } from './support/practice';

const rename = (id, name) => ({ type: 'client.update', id, patch: { name } });
const idsOf = (items) => items.map(({ id }) => id);

describe.each(backends)('sync over %s', (_name, start) => {
  let server, phone;
  beforeAll(async () => void (server = await start()));
  beforeEach(async () => void (phone = await openPractice(server)));
  afterAll(() => server.stop());

  test('a pull brings what changed since its cursor, with the receipts of that device only', async () => {
    const laptop = await openPractice(server, phone.email);
    const since = await phone.cursor();
    const item = phone.itemOf(createClient());
    await phone.push([item]);
    const reply = await phone.api.pull({ since });
    expect(reply).toMatchObject({
      rows: [{ id: item.action.id }],
      receipts: [item.id],
      more: false,
    });
    expect(await laptop.api.pull({ since })).toMatchObject({ rows: reply.rows, receipts: [] });
    expect(await phone.api.pull({ since: reply.cursor })).toMatchObject({
      rows: [],
      cursor: reply.cursor,
    });
  });

  test('an item sent again is acknowledged and has no second effect', async () => {
    const id = await phone.act(createClient());
    const item = phone.itemOf(rename(id, 'Первое'));
    await phone.push([item]);
    await phone.act(rename(id, 'Второе'));
    expect(await phone.push([item])).toEqual({ applied: [item.id] });
    expect((await phone.record(id)).name).toBe('Второе');
  });

  test.each([7, 6])('request %i is refused once request 7 has landed', async (request) => {
    await phone.push([], { request: 7 });
    expect(await outcomeOf(phone.push([phone.itemOf(createClient())], { request }))).toBe(
      'stale_request',
    );
    expect(await phone.records('client')).toEqual([]);
  });

  test('a push from another epoch must pull first', async () => {
    expect(await outcomeOf(phone.push([], { epoch: phone.epoch - 1 }))).toBe('pull_first');
  });

  test.each([
    ['an empty name', createClient(' '), 'invalid'],
    ['an unknown action', { type: 'client.teleport' }, 'invalid'],
    ['a change to a row that never was', rename(createClient().id, 'Никто'), 'missing'],
  ])(
    '%s is refused with its reason, and what came before it stays',
    async (_case, action, reason) => {
      const [good, bad] = [phone.itemOf(createClient()), phone.itemOf(action)];
      expect(await phone.push([good, bad])).toEqual({
        applied: [good.id],
        refused: { id: bad.id, reason },
      });
      expect(idsOf(await phone.records('client'))).toEqual([good.action.id]);
    },
  );

  test('of two edits of one entry the later stays and the other becomes a copy', async () => {
    const laptop = await openPractice(server, phone.email);
    const id = await phone.act(saveEntry('Начало'));
    await phone.act(saveEntry('С телефона', { id, base: 'Начало' }));
    await laptop.act(saveEntry('С ноутбука', { id, base: 'Начало' }));
    const entries = await phone.records('entry');
    expect(Object.fromEntries(entries.map(({ body, copyOf }) => [body, copyOf]))).toEqual({
      'С ноутбука': null,
      'С телефона': id,
    });
  });

  test('a first pull can leave the journal for later, newest first', async () => {
    const ids = [await phone.act(saveEntry('Старая')), await phone.act(saveEntry('Новая'))];
    const { rows, cursor } = await phone.api.pull({ journal: 'skip' });
    expect(rows.map(({ kind }) => kind)).not.toContain('entry');
    const journal = await phone.api.pullJournal(Number(cursor.split(':')[1]));
    expect([idsOf(journal.rows), journal.left]).toEqual([ids.reverse(), 0]);
  });

  test('pages skip no row and repeat none', async () => {
    let page = { cursor: await phone.cursor(), more: true };
    const items = Array.from({ length: 550 }, () => phone.itemOf(saveEntry('я'.repeat(2500))));
    for (let start = 0; start < items.length; start += 50)
      await phone.push(items.slice(start, start + 50));
    const pages = [];
    while (page.more) pages.push((page = await phone.api.pull({ since: page.cursor })));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(({ rows }) => idsOf(rows))).toEqual(items.map(({ action }) => action.id));
    expect(pages.flatMap(({ receipts }) => receipts).sort()).toEqual(idsOf(items).sort());
  });

  test('a long poll answers with the change of another device, or else with nothing', async () => {
    const laptop = await openPractice(server, phone.email);
    const since = await laptop.cursor();
    const waiting = laptop.api.pull({ since, wait: 25 });
    expect(await laptop.api.pull({ since, wait: 1 })).toMatchObject({ cursor: since, rows: [] });
    const id = await phone.act(createClient());
    expect(idsOf((await waiting).rows)).toEqual([id]);
  });

  test('after access ends, reading, earlier edits and erasing work, and later edits get 402', async () => {
    const early = phone.itemOf(createClient());
    server.clock.offset += 15 * DAY;
    const late = phone.itemOf(createClient());
    expect(await phone.push([early, late])).toEqual({ applied: [early.id] });
    await expect(phone.push([late])).rejects.toMatchObject({ code: 'access_ended', status: 402 });
    expect(idsOf(await phone.records('client'))).toEqual([early.action.id]);
    await phone.act({ type: 'client.erase', id: early.action.id });
    expect(await phone.records('client')).toEqual([]);
  });

  test('an app that is too old gets 426', async () => {
    const headers = { authorization: `Bearer ${phone.token}`, [PROTOCOL_HEADER]: '0' };
    expect((await fetch(`${server.url}/api/sync`, { headers })).status).toBe(426);
  });

  test('no account can read, change, link to or erase the rows of another', async () => {
    const id = await phone.act(createClient());
    const stranger = await openPractice(server);
    expect(await stranger.records('client')).toEqual([]);
    for (const action of [rename(id, 'Чужая'), saveEntry('Чужая', { clientId: id })])
      expect((await stranger.push([stranger.itemOf(action)])).refused.reason).toBe('missing');
    await stranger.push([stranger.itemOf({ type: 'client.erase', id })]);
    expect((await phone.record(id)).name).toBe('Анна Иванова');
  });

  test('of two accounts that want one slug at the same moment, one is told it is taken', async () => {
    const rivals = [phone, await openPractice(server)];
    for (let round = 0; round < 10; round++) {
      const action = { type: 'page.update', patch: { slug: `anna-${round}` } };
      const replies = await Promise.all(rivals.map((rival) => rival.push([rival.itemOf(action)])));
      expect(replies.flatMap(({ refused }) => refused?.reason ?? [])).toEqual(['slug_taken']);
    }
  });
});

test('the in-memory server can be switched to offline, 500 and 409, and back', async () => {
  const server = await startInMemory();
  onTestFinished(server.stop);
  const phone = await openPractice(server);
  server.setFault('offline');
  await expect(phone.push([])).rejects.toBeInstanceOf(Unreachable);
  for (const status of [500, 409]) {
    server.setFault(status);
    await expect(phone.push([])).rejects.toMatchObject({ status });
  }
  server.setFault(null);
  expect(await phone.push([])).toEqual({ applied: [] });
});
