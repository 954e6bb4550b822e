import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { parseCursor } from '@/domain/api/sync';
import { createApi, Unreachable } from '@/lib/api';
import { createClient, openPractice, outcomeOf, saveEntry } from '../server/support/practice';
import { bundledRelease } from '../server/support/release';
import { cutConnections, runSql } from '../server/support/stored';

const ROUNDS = 50;
const PATIENTLY = { timeout: 60_000, interval: 2 };
const install = bundledRelease();

/**
 * Pushes without pause, repeating a batch until it is acknowledged and never after. Each batch
 * renames a client twice and extends a note, so a second effect of it would leave a trace.
 */
function startWriter({ token, epoch, itemOf }, addressOf) {
  const writer = { token, entryId: randomUUID(), body: '', acknowledged: [], writing: true };
  let request = 0;

  async function deliver(items) {
    for (;;) {
      try {
        return await createApi({ url: addressOf(), token }).push({
          epoch,
          request: ++request,
          items,
        });
      } catch (error) {
        if (!(error instanceof Unreachable)) throw error;
        await sleep(20);
      }
    }
  }

  async function write() {
    while (writer.writing) {
      const client = createClient();
      const renames = ['Второе', 'Третье'].map((name) => ({
        type: 'client.update',
        id: client.id,
        patch: { name },
      }));
      const save = saveEntry(`${writer.body}+`, { id: writer.entryId, base: writer.body });
      const { applied } = await deliver([client, ...renames, save].map((action) => itemOf(action)));
      expect(applied).toHaveLength(4);
      writer.acknowledged.push(...applied);
      writer.body = save.body;
    }
  }
  return Object.assign(writer, { finished: write() });
}

async function pullAll(api, since) {
  const pages = [await api.pull({ since })];
  while (pages.at(-1).more) pages.push(await api.pull({ since: pages.at(-1).cursor }));
  return {
    rows: pages.flatMap(({ rows }) => rows),
    receipts: pages.flatMap(({ receipts }) => receipts),
    cursor: pages.at(-1).cursor,
  };
}

test(
  `${ROUNDS} cuts of the database and ${ROUNDS} kills during pushes lose and double nothing`,
  { timeout: 600_000 },
  async ({ annotate }) => {
    const { start, settings } = await install();
    let server = await start();
    const phone = await openPractice(server);
    const devices = [
      phone,
      await openPractice(server, phone.email),
      await openPractice(server, phone.email),
    ];
    const since = await phone.cursor();
    const writers = devices.map((device) => startWriter(device, () => server.url));
    const finished = Promise.all(writers.map((writer) => writer.finished));
    const acknowledged = () => writers.reduce((sum, writer) => sum + writer.acknowledged.length, 0);

    async function midPush(round) {
      const before = acknowledged();
      await Promise.race([finished, vi.waitUntil(() => acknowledged() > before, PATIENTLY)]);
      await sleep(round % 10);
    }

    for (let round = 0; round < ROUNDS; round++) {
      await midPush(round);
      await cutConnections(settings);
      [server] = await Promise.all([start(), midPush(round).then(() => server.signal('SIGKILL'))]);
    }
    for (const writer of writers) writer.writing = false;
    await finished;

    for (const writer of writers) {
      const { rows, receipts, cursor } = await pullAll(
        createApi({ url: server.url, token: writer.token }),
        since,
      );
      const clients = rows.filter(({ kind }) => kind === 'client');
      expect(receipts.sort()).toEqual(writer.acknowledged.sort());
      expect(rows.find(({ id }) => id === writer.entryId).data).toMatchObject({
        body: writer.body,
        version: writer.body.length,
      });
      expect(clients.map(({ data }) => data.name)).toEqual(
        Array(acknowledged() / 4).fill('Третье'),
      );
      expect(rows).toHaveLength(clients.length + writers.length);
      // An item takes one revision for its row and one for its receipt.
      expect(parseCursor(cursor).revision - parseCursor(since).revision).toBe(2 * acknowledged());
    }
    await annotate(`${acknowledged()} acknowledged writes`);
  },
);

test('a job whose server is killed is refunded once', async () => {
  const { start, settings, processor } = await install();
  const killed = await start();
  const practice = await openPractice(killed);
  const text = 'Говорили о сне.';
  const job = {
    id: randomUUID(),
    kind: 'analysis',
    entryIds: [await practice.act(saveEntry(text))],
    text,
  };
  processor.mode = 'hang';
  const asked = practice.api.analyse(job).catch((error) => error);
  await vi.waitUntil(() => processor.calls.length, PATIENTLY);
  expect((await practice.account()).creditsMonthly).toBe(9);
  await killed.signal('SIGKILL');
  expect(await asked).toBeInstanceOf(Unreachable);

  await runSql(settings, 'update analysis_jobs set deadline = 0');
  const [{ url }] = await Promise.all([start(), start()]);
  const api = createApi({ url, token: practice.token });
  await expect.poll(async () => (await api.pull({})).user.creditsMonthly, PATIENTLY).toBe(10);
  expect(await outcomeOf(api.analyse(job))).toBe('analysis_failed');
  expect(await runSql(settings, 'select change from credit_ledger order by line')).toEqual([
    { change: -1 },
    { change: 1 },
  ]);
});
