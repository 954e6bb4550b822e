import { beforeEach, expect, it } from 'vitest';
import { ANNA, at, BORIS, buyPackage, hold, pay, VERA, writeEntry } from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { readLooseEnds } from './home';

let practice, meetings;
beforeEach(async () => {
  practice = await newStoredPractice();
  for (const id of [BORIS, VERA])
    await practice.do({ type: 'client.update', id, patch: { status: 'paused' } });
  await practice.weekly('03-01 10:00', 3);
  meetings = await practice.meetings();
});

const ends = async () => (await practice.read(readLooseEnds, practice.now)).ends;
const kinds = async () => (await ends()).map(({ kind }) => kind);
const only = async (kind) => (await ends()).filter((end) => end.kind === kind);

it('follows a meeting from unmarked to noted and paid', async () => {
  practice.now = at('03-01 10:49');
  expect(await kinds()).toEqual([]);
  practice.now = at('03-01 10:50');
  expect(await kinds()).toEqual(['unmarked']);
  await practice.do(hold(meetings[0]));
  expect(await kinds()).toEqual(['noNote', 'debt']);
  await practice.do(writeEntry('Заметка', meetings[0]), pay(meetings[0]));
  expect(await kinds()).toEqual([]);
});

it('keeps a dismissed debt quiet until it grows', async () => {
  await practice.do(hold(meetings[0]));
  const [{ key }] = await only('debt');
  await practice.do({ type: 'looseEnd.dismiss', key, dismissed: true });
  expect(await only('debt')).toEqual([]);
  await practice.do(hold(meetings[1]));
  expect(await only('debt')).toMatchObject([{ debt: { clientId: ANNA, amount: 6000_00 } }]);
});

it('says that a package is running out, until another is bought', async () => {
  practice.now = at('03-16 10:00');
  await practice.do(buyPackage({ size: 3 }), hold(meetings[0]));
  expect(await only('package')).toEqual([]);
  await practice.do(hold(meetings[1]));
  expect(await only('package')).toMatchObject([{ clientId: ANNA, left: 1 }]);
  await practice.do(hold(meetings[2]));
  expect(await only('package')).toMatchObject([{ left: 0 }]);
  await practice.do(buyPackage());
  expect(await only('package')).toEqual([]);
});

it('names an active client with nothing booked once their last meeting is over', async () => {
  practice.now = at('03-15 10:30');
  expect(await only('unbooked')).toEqual([]);
  practice.now = at('03-15 10:50');
  expect(await only('unbooked')).toMatchObject([{ clientId: ANNA }]);
});

it('asks for no note about an erased client', async () => {
  await practice.do(hold(meetings[0]), pay(meetings[0]), { type: 'client.erase', id: ANNA });
  expect(await kinds()).toEqual([]);
});
