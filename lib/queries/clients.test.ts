import { beforeEach, expect, it } from 'vitest';
import {
  absent,
  ANNA,
  BORIS,
  buyPackage,
  cancel,
  editSeries,
  GROUP,
  hold,
  pay,
  timeOf,
  update,
  VERA,
  writeEntry,
} from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { readClientCard, readClientList } from './clients';

let practice;
beforeEach(async () => {
  practice = await newStoredPractice();
});

const card = (id) => practice.read(readClientCard, id, practice.now);
const list = async () =>
  (await practice.read(readClientList, practice.now)).map(
    ({ client, sessionsHeld, nextStart: start }) =>
      `${client.name} ${sessionsHeld} ${start ? timeOf({ start }) : '—'}`,
  );

it('counts sessions that were attended, and no fee or absence', async () => {
  await practice.weekly('02-01 10:00', 3, GROUP);
  const [first, second, third] = await practice.meetings();
  await practice.do(
    hold(first),
    hold(second),
    absent(second, BORIS),
    hold(third),
    hold(third, false),
    cancel(third, { fee: 4000_00 }),
  );
  expect(await list()).toEqual(['Анна 2 —', 'Борис 1 —', 'Вера 2 —']);
  expect((await card(BORIS)).sessionsHeld).toBe(1);
});

it('finds the next meeting past cancelled ones and those handed to someone else', async () => {
  await practice.weekly('03-01 10:00');
  const [first, second, , fourth] = await practice.meetings();
  await practice.do(
    cancel(first),
    update(second, { clientIds: [BORIS] }),
    editSeries(fourth, 'following', { patch: { clientIds: [VERA] } }),
  );
  expect(await list()).toEqual(['Анна 0 03-15 10:00', 'Борис 0 03-08 10:00', 'Вера 0 03-22 10:00']);
  expect((await card(ANNA)).coming.map(timeOf)).toEqual(['03-01 10:00', '03-15 10:00']);
});

it('shows on the card the past, latest first, and the balance of all time', async () => {
  await practice.book('2020-05-05 10:00', { amount: 1000_00 });
  await practice.weekly('02-15 10:00');
  const [old, first] = await practice.meetings();
  await practice.do(hold(old), hold(first), pay(first));
  const { past, balance, debt } = await card(ANNA);
  expect(past.map(timeOf)).toEqual(['02-22 10:00', '02-15 10:00', '2020-05-05 10:00']);
  expect([balance, debt.amount]).toEqual([-1000_00, 1000_00]);
  await practice.do(buyPackage());
  expect(await card(ANNA)).toMatchObject({ balance: 10_000_00, packages: [{ size: 4, spent: 0 }] });
});

it("shows a group's entry and each one's own debt on every card", async () => {
  await practice.book('02-22 18:00', GROUP);
  const [meeting] = await practice.meetings();
  await practice.do(hold(meeting), writeEntry('О группе', meeting));
  expect(await card(VERA)).toMatchObject({
    entries: [{ body: 'О группе' }],
    debt: { amount: 1000_00 },
  });
});
