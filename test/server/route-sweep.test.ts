import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { itemSchema } from '@/domain/actions';
import { limits } from '@/domain/limits';
import { newEmail, startTestServer } from '../support/server';
import { createClient, openPractice, photo, saveEntry } from './support/practice';
import { valuesNear } from './support/values-near';

const SECRET = 'Аглая';
const OPEN_ROUTES = [
  'GET /api/about',
  'GET /api/demo',
  'GET /api/demo/attachments/:id',
  'GET /api/health',
  'GET /api/openapi.json',
  'GET /p/:slug',
  'GET /p/:slug/sent',
  'POST /api/auth/code',
  'POST /api/auth/verify',
  'POST /api/public/:slug/inquiries',
  'POST /api/purchases/app-store-notifications',
  'POST /p/:slug',
];

const routes = [];
let server, victim, victimIds, victimState, stranger;

const nameOf = ({ method, url }) => `${method} ${url}`;
const stateOf = async ({ api, rows, account }) => [
  await rows(),
  await account(),
  await api.devices(),
];
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { numRuns, seed: 1 });

beforeAll(async () => {
  const collectRoutes = ({ fastify }) =>
    fastify.addHook(
      'onRoute',
      (route) => void (['HEAD', 'OPTIONS'].includes(route.method) || routes.push(route)),
    );
  subscribe('fastify.initialization', collectRoutes);
  server = await startTestServer({ INQUIRIES_PER_IP_HOUR: '1000' });
  unsubscribe('fastify.initialization', collectRoutes);

  const deviceId = randomUUID();
  victim = await openPractice(server, newEmail(), { deviceId });
  const clientId = await victim.act(createClient(SECRET));
  const entryId = await victim.act(saveEntry(SECRET, { clientId }));
  const job = { id: randomUUID(), kind: 'analysis', entryIds: [entryId], text: SECRET };
  await victim.api.analyse(job);
  const fileId = await victim.attach(Buffer.concat([photo, Buffer.from(SECRET)]));
  victimIds = [victim.user.id, deviceId, clientId, entryId, job.id, fileId];
  victimState = await stateOf(victim);
  stranger = await openPractice(server);
  await stranger.act({ type: 'page.update', patch: { enabled: true } });
});
afterAll(() => server.stop());

/** Fails on a 5xx or a leak, and returns the status. */
async function send(
  route,
  {
    id = victimIds[0],
    slug = stranger.user.publicPageSlug,
    query = { id },
    body = '{}',
    type = 'application/json',
    token = stranger.token,
  } = {},
) {
  const path = route.url.replace(/:\w+/g, (name) =>
    encodeURIComponent(name === ':slug' ? slug : id),
  );
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const response = await server.app.inject({
    method: route.method,
    url: `${path}?${search}`,
    headers: { 'content-type': type, ...(token && { authorization: `Bearer ${token}` }) },
    ...(route.method !== 'GET' && { payload: body }),
  });
  const request = `${route.method} ${path}?${search} ${body.slice(0, 500)}`;
  expect(response.statusCode, request).toBeLessThan(500);
  expect(response.body, request).not.toMatch(new RegExp(`${SECRET}|${victim.email}|node_modules`));
  if (route.url === '/api/auth/sign-out' && response.statusCode === 200)
    stranger = await openPractice(server, stranger.email);
  return response.statusCode;
}

test('every route but the listed ones refuses a missing or invented token', async () => {
  for (const token of [null, 'invented']) {
    const answering = [];
    for (const route of routes)
      if ((await send(route, { token })) !== 401) answering.push(nameOf(route));
    expect(answering.sort()).toEqual(OPEN_ROUTES);
  }
  expect(routes.length).toBeGreaterThan(OPEN_ROUTES.length);
});

test('the OpenAPI description covers every API route, with its body and its need of a token', async () => {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();
  for (const route of routes.filter(({ url }) => url.startsWith('/api/'))) {
    const { summary, security, requestBody } =
      paths[route.url.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
    expect(summary, nameOf(route)).toBeTruthy();
    expect(security).toHaveLength(OPEN_ROUTES.includes(nameOf(route)) ? 0 : 1);
    expect(Boolean(requestBody)).toBe(Boolean(route.schema.body));
  }
});

test('a route that is addressed by id finds nothing of another account', async () => {
  const addressed = routes.filter(
    ({ schema }) => (schema?.params ?? schema?.querystring)?.shape.id,
  );
  expect(addressed.length).toBeGreaterThanOrEqual(4);
  for (const route of addressed)
    for (const id of victimIds)
      expect(await send(route, { id, body: '{"lost":true}' }), nameOf(route)).toBe(404);
});

test.each([
  ['cut-off JSON', () => '{"email":'],
  ['an empty body', () => ''],
  ['a poisoned prototype', () => '{"__proto__":{"open":true}}'],
  ['bytes that are no text', () => Buffer.from([0xc3, 0x28, 0, 0xff])],
  ['arrays 30,000 deep', () => '['.repeat(30_000) + ']'.repeat(30_000)],
  ['objects 5,000 deep', () => `${'{"items":'.repeat(5000)}1${'}'.repeat(5000)}`],
  ['a million values', () => JSON.stringify({ epoch: 0, rows: Array(1_000_000).fill(0) })],
  ['a body past every limit', () => Buffer.alloc(limits.attachmentBytes + 1, ' ')],
])('every route that takes a body refuses %s', async (_case, bodyOf) => {
  const body = bodyOf();
  for (const route of routes.filter(({ method }) => method !== 'GET'))
    for (const type of ['application/json', 'application/x-www-form-urlencoded', 'not a type'])
      expect(await send(route, { body, type }), nameOf(route)).toBeGreaterThanOrEqual(400);
});

test('generated paths, queries and bodies bring no 500 and touch no other account', async () => {
  const near = (schema) => valuesNear(schema ?? z.null(), victimIds);
  const pathPart = fc.constantFrom(
    undefined,
    undefined,
    ...victimIds.slice(0, 2),
    '\0',
    '../..',
    '%',
    'я'.repeat(500),
  );
  for (const route of routes) {
    const { querystring, body } = route.schema ?? {};
    const requests = fc.record({
      id: pathPart,
      slug: pathPart,
      query: near(querystring),
      body: near(body).map((value) => JSON.stringify(value)),
    });
    for (const request of sample(requests, body ? 100 : 10)) await send(route, request);
  }
  expect(await stateOf(victim)).toEqual(victimState);
});

test('generated actions that name the ids of another account bring no 500 and touch nothing of it', async () => {
  const outcomes = new Set();
  const ids = [
    ...victimIds,
    await stranger.act(createClient()),
    await stranger.act(saveEntry('Своя')),
  ];
  for (const action of sample(valuesNear(itemSchema.shape.action, ids), 500)) {
    const { refused } = await stranger.push([stranger.itemOf(action)]);
    outcomes.add(refused?.reason ?? 'applied');
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(['applied', 'invalid', 'missing']));
  expect(JSON.stringify(await stranger.rows())).not.toContain(SECRET);
  expect(await stateOf(victim)).toEqual(victimState);
});
