import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '@/dev/stand-ins/loopback';
import { limits } from '@/domain/limits';
import { analysisKinds } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { startTestServer } from '../support/server';
import { createClient, openPractice, outcomeOf, saveEntry } from './support/practice';
import { runSql } from './support/stored';

const TEXT = '[C1] говорила о сне. Потом долго молчала.';

let server, practice, clientId, entryId;
beforeAll(async () => {
  server = await startTestServer({
    TRIAL_DAYS: '60',
    ANALYSIS_KEY: 'key',
    ANALYSIS_HEADERS: '{"x-data-logging-enabled":"false"}',
  });
});
beforeEach(async () => {
  Object.assign(server.processor, { mode: 'answer', calls: [] });
  practice = await openPractice(server);
  clientId = await practice.act(createClient());
  entryId = await practice.act(saveEntry('Анна говорила о сне.', { clientId }));
});
afterAll(() => server.stop());

const analyse = (fields) =>
  practice.api.analyse({ kind: 'analysis', entryIds: [entryId], text: TEXT, ...fields });
const onAccount = (text, ...values) => runSql(server.storage, text, [practice.user.id, ...values]);
const setCredits = (...pools) =>
  onAccount(
    'update accounts set credits_monthly = $2, credits_purchased = $3 where id = $1',
    ...pools,
  );

async function credits() {
  const { creditsMonthly, creditsPurchased } = await practice.account();
  return [creditsMonthly, creditsPurchased];
}

function changeSetting(name, value) {
  const { settings } = server.context;
  const usual = settings[name];
  settings[name] = value;
  onTestFinished(() => void (settings[name] = usual));
}

async function answerWith(contentOf) {
  const processor = await serveOnLoopback(async (_request, response) =>
    response.end(
      JSON.stringify({
        choices: [{ finish_reason: 'stop', message: { content: await contentOf() } }],
      }),
    ),
  );
  onTestFinished(processor.stop);
  changeSetting('ANALYSIS_URL', processor.url);
}
const lineQuoting = (quote) => ({ section: 'themes', text: 'Сон', quote });

test('each kind costs a credit, has its own prompt and sends only the masked text', async () => {
  for (const kind of analysisKinds) {
    const { lines } = await analyse({ kind });
    expect(lines.map(({ quote }) => TEXT.includes(quote))).toEqual([true, true, true]);
  }
  expect(await credits()).toEqual([7, 0]);
  const { calls } = server.processor;
  expect(new Set(calls.map(({ payload }) => payload.messages[0].content)).size).toBe(3);
  expect(calls[0].headers).toMatchObject({
    authorization: 'Bearer key',
    'x-data-logging-enabled': 'false',
  });
  expect(JSON.stringify(calls)).not.toMatch(
    new RegExp(`Анна|${entryId}|${practice.email}|${practice.user.id}`),
  );
});

test('lines with an invented or empty quote are dropped, also from a fenced answer', async () => {
  const lines = [...['о сне', 'о маме', ' '].map(lineQuoting), { section: 'diagnosis' }];
  await answerWith(() => `\`\`\`json\n${JSON.stringify({ lines })}\n\`\`\``);
  expect(await analyse()).toEqual({ lines: [lines[0]] });
});

test('monthly credits go first, and return to ten after 30 days without rolling over', async () => {
  await setCredits(1, 2);
  await analyse();
  expect(await credits()).toEqual([0, 2]);
  await analyse();
  expect(await credits()).toEqual([0, 1]);
  await setCredits(4, 1);
  server.clock.offset += 30 * DAY;
  expect(await credits()).toEqual([10, 1]);
});

test('twenty parallel requests on one credit run one job', async () => {
  await setCredits(1, 0);
  const outcomes = await Promise.all(Array.from({ length: 20 }, () => outcomeOf(analyse())));
  expect(outcomes.sort()).toEqual(['accepted', ...Array(19).fill('no_credits')]);
  expect(server.processor.calls).toHaveLength(1);
  expect(await credits()).toEqual([0, 0]);
});

test('a repeated request is charged once and gets the same answer', async () => {
  const id = randomUUID();
  const answers = await Promise.all([analyse({ id }), analyse({ id })]);
  expect(answers).toEqual(Array(2).fill(await analyse({ id })));
  expect(server.processor.calls).toHaveLength(1);
  expect(await credits()).toEqual([9, 0]);
});

test.each([
  ['fail', [3, 3]],
  ['fail', [0, 3]],
  ['refuse', [3, 3]],
  ['misquote', [3, 3]],
  ['hang', [0, 3]],
])(
  'when the processor is set to %s, credits %j are refunded once, to their pool',
  async (mode, pools) => {
    changeSetting('ANALYSIS_TIMEOUT_SECONDS', 1);
    server.processor.mode = mode;
    await setCredits(...pools);
    const id = randomUUID();
    for (let count = 0; count < 2; count++)
      expect(await outcomeOf(analyse({ id }))).toBe('analysis_failed');
    expect(await credits()).toEqual(pools);
    expect(
      await onAccount('select change from credit_ledger where account_id = $1 order by line'),
    ).toEqual([{ change: -1 }, { change: 1 }]);
  },
);

test('an answer that is not JSON is refunded', async () => {
  await answerWith(() => 'Я не могу обсуждать эту тему.');
  expect(await outcomeOf(analyse())).toBe('analysis_failed');
  expect(await credits()).toEqual([10, 0]);
});

test('no answer outlives its client, even one erased while the job was running', async () => {
  await analyse();
  await answerWith(async () => {
    await practice.act({ type: 'client.erase', id: clientId });
    return JSON.stringify({ lines: [lineQuoting('о сне')] });
  });
  expect(await outcomeOf(analyse())).toBe('analysis_failed');
  expect(await onAccount('select lines from analysis_jobs where account_id = $1')).toEqual(
    Array(2).fill({ lines: null }),
  );
  expect(await credits()).toEqual([9, 0]);
});

test('a request that may not run gets its reason, costs nothing and sends nothing', async () => {
  const foreignId = await (await openPractice(server)).act(saveEntry('Чужая запись'));
  expect(await outcomeOf(analyse({ entryIds: [entryId, foreignId] }))).toBe('not_found');
  expect(await outcomeOf(analyse({ text: ' \n' }))).toBe('text_empty');
  expect(await outcomeOf(analyse({ text: 'я'.repeat(limits.analysisText + 1) }))).toBe(
    'text_too_long',
  );
  changeSetting('ANALYSIS_URL', undefined);
  expect(await outcomeOf(analyse())).toBe('analysis_off');
  await practice.act({ type: 'client.update', id: clientId, patch: { neverSend: true } });
  expect(await outcomeOf(analyse())).toBe('never_send');
  expect(await credits()).toEqual([10, 0]);
  server.clock.offset += 61 * DAY;
  expect(await outcomeOf(analyse())).toBe('access_ended');
  expect(server.processor.calls).toEqual([]);
});
