import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { DAY } from '@/domain/time/days';
import { parseStaffRequest, runStaffRequest } from '@/server/staff/run';
import { startTestServer } from '../support/server';
import { createClient, openPractice, outcomeOf, saveEntry } from './support/practice';
import { runSql } from './support/stored';

const commandOf =
  ({ context }, name = '', STAFF_SECRET = '') =>
  (...args) =>
    runStaffRequest(
      context,
      parseStaffRequest(['--as', name, '--reason', 'ticket 7', ...args], { STAFF_SECRET }),
    );

const hire = async (server, name, by = commandOf(server)) =>
  commandOf(server, name, (await by('add-staff', name)).split('STAFF_SECRET=')[1]);

let server, olga, practice;
beforeAll(async () => {
  server = await startTestServer();
  olga = await hire(server, 'olga');
});
beforeEach(async () => void (practice = await openPractice(server)));
afterAll(() => server.stop());

test('show gives dates, devices and counts but no words, and the owner sees the visit', async () => {
  await practice.act(
    saveEntry('Бессонница', { clientId: await practice.act(createClient('Аглая')) }),
  );
  const shown = await olga('show', practice.email);
  expect(shown).toMatch(/Access {3}until[^]*client 1, entry 1[^]*Device .* active/);
  expect(shown).not.toMatch(/[а-я]/i);
  expect((await practice.api.staffLog()).visits).toEqual([
    { at: expect.any(Number), staff: 'olga', action: 'show', reason: 'ticket 7', allowed: true },
  ]);
  expect((await (await openPractice(server)).api.staffLog()).visits).toEqual([]);
  expect(await olga('log')).toContain(`olga\tshow\t${practice.user.id}\tallowed\t\tticket 7`);
});

test('staff grant access and credits, and sign devices out', async () => {
  await olga('grant-access', practice.email, '30');
  await olga('grant-credits', practice.email, '5');
  expect(await practice.account()).toMatchObject({
    accessUntil: practice.user.accessUntil + 30 * DAY,
    creditsPurchased: 5,
  });
  await olga('sign-out', practice.email);
  expect(await outcomeOf(practice.account())).toBe('unauthorized');
});

test('a refused action changes nothing and is logged too', async () => {
  const ivan = await hire(server, 'ivan', olga);
  await olga('remove-staff', 'ivan');
  const grant = ['grant-credits', practice.email];
  await expect(olga(...grant, '5', '--reason', ' ')).rejects.toThrow('needs a --reason');
  await expect(olga(...grant, 'many')).rejects.toThrow('expected a number');
  await expect(commandOf(server, 'olga', 'guess')(...grant, '5')).rejects.toThrow(
    'wrong STAFF_SECRET',
  );
  await expect(ivan(...grant, '5')).rejects.toThrow('unknown staff');
  expect(await practice.account()).toEqual(practice.user);
  expect((await practice.api.staffLog()).visits).toMatchObject(Array(4).fill({ allowed: false }));
});

test('only the first member joins unasked, and a name is given out once', async () => {
  await expect(hire(server, 'stranger')).rejects.toThrow('unknown staff');
  await expect(olga('add-staff', 'olga')).rejects.toThrow('name is taken');
  await expect(olga('remove-staff', 'nobody')).rejects.toThrow('Refused');
});

test('the database refuses to change the log', async () => {
  for (const statement of [
    `update staff_log set reason = ''`,
    'delete from staff_log',
    'truncate staff_log',
  ])
    await expect(runSql(server.storage, statement)).rejects.toThrow('append-only');
  expect(await olga('verify-log')).toContain('The log is whole');
});

test.each([
  [`update staff_log set staff = 'ivan' where line = 2`, 'line 2 was changed'],
  ['delete from staff_log where line = 2', 'lines 2–2 were removed'],
  ['delete from staff_log where line > 1', 'lines 2–3 were removed'],
])('verify-log detects: %s', async (tampering, fault) => {
  const own = await startTestServer();
  onTestFinished(own.stop);
  const staff = await hire(own, 'olga');
  await staff('log');
  await staff('log');
  await runSql(own.storage, `alter table staff_log disable trigger user; ${tampering}`);
  await expect(staff('verify-log')).rejects.toThrow(fault);
});
