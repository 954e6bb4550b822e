import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findAccount } from '@/server/accounts/pg-accounts';
import { inPipeline } from '@/server/db/pipeline';
import { lockPractice } from '@/server/sync/pg-transaction';
import { writePractice } from '@/server/sync/practice-writer';
import { signIn, startTestServer } from '../support/server';

let server, pool;
beforeAll(async () => {
  server = await startTestServer();
  pool = server.context.pool;
  await pool.query('create table marks (mark int not null)');
});
afterAll(() => server.stop());

const mark = (run, value) => run('insert into marks values ($1)', [value]);
const takeMarks = async () => (await pool.query('delete from marks returning mark')).rows;

test.each([
  [
    'one of several statements fails',
    (run) => Promise.all([1, null, 3].map((value) => mark(run, value))),
  ],
  ['the work throws', (run) => mark(run, 1).then(() => Promise.reject(new Error('failed')))],
  ['the work swallows a failure', (run) => Promise.allSettled([mark(run, 1), mark(run, null)])],
])('a transaction fails and leaves nothing when %s', async (_, work) => {
  await expect(inPipeline(pool, work)).rejects.toThrow(/failed|not-null/);
  await inPipeline(pool, (run) => mark(run, 7));
  expect(await takeMarks()).toEqual([{ mark: 7 }]);
});

test('work that outlives its failed transaction can write nothing', async () => {
  let leftOver;
  const failing = inPipeline(pool, (run) => mark((leftOver = run), null));
  await expect(failing).rejects.toThrow('not-null');
  await expect(mark(leftOver, 1)).rejects.toThrow('ended');
  expect(await takeMarks()).toEqual([]);
});

const rowsPassedOver = (plan) =>
  (plan['Rows Removed by Filter'] ?? 0) +
  (plan.Plans ?? []).reduce((sum, part) => sum + rowsPassedOver(part), 0);

async function accountWithNotes(count) {
  const account = await findAccount(server.context, 'id', (await signIn(server)).user.id);
  const notes = Array.from({ length: count }, () => ({ id: randomUUID(), clientId: randomUUID() }));
  await writePractice(server.context, account, async (writer) => {
    writer.add(notes.map((data) => ({ after: { kind: 'entry', id: data.id, data } })));
    for (const { id } of notes) writer.addReceipt(id, account.id);
  });
  return { account, notes };
}

test('a push reads only the rows that it needs, in an account that the statistics have not seen', async () => {
  await accountWithNotes(3000);
  await pool.query('analyze');
  const { account, notes } = await accountWithNotes(300);
  const some = notes.slice(0, 20);
  const ids = some.map(({ id }) => id);

  const passedOver = [];
  await inPipeline(pool, async (run) => {
    async function explaining(text, values) {
      const [{ 'QUERY PLAN': plans }] = await run(`explain (analyze, format json) ${text}`, values);
      if (/records|receipts/.test(text)) passedOver.push(rowsPassedOver(plans[0].Plan));
      return run(text, values);
    }
    const practice = await lockPractice(explaining, account, server.context.mediaDir);
    expect(await practice.receipted(ids)).toEqual(ids);
    expect(await practice.byIds(ids)).toHaveLength(ids.length);
    expect(
      await practice.linkedTo(
        'entry',
        some.map(({ clientId }) => clientId),
      ),
    ).toHaveLength(ids.length);
  });
  expect(passedOver).toEqual([0, 0, 0]);
});
