import { describe, expect, test } from 'vitest';
import { targetOf } from '@/domain/actions';
import { chargesOf } from '@/domain/money/charges';
import { WHOLE } from '@/domain/records';
import { DAY } from '@/domain/time/days';
import { dispatch } from '@/lib/sync/outbox';
import {
  addClient,
  all,
  book,
  calendar,
  create,
  openPractice,
  outbox,
  START,
  syncAll,
} from './practice';

const PAID_ON = '2027-03-11';
const mark = (device, type, meeting, details) =>
  dispatch(device, { type, target: targetOf(meeting), ...details });
const hold = (device, meeting) => mark(device, 'meeting.hold', meeting, { held: true });
const pay = (device, meeting, payer = WHOLE) =>
  mark(device, 'meeting.pay', meeting, { payer, paidOn: PAID_ON });
const statesOf = (meetings) => meetings.flatMap(chargesOf).map(({ state }) => state);

test('held and paid are two items, also on an unsaved occurrence', async () => {
  const { phone, clientId } = await openPractice();
  await book(phone, [clientId], { count: 3 });
  await syncAll(phone);
  const [first] = await calendar(phone);
  await hold(phone, first);
  await pay(phone, first);
  expect(await outbox(phone)).toHaveLength(2);
});

describe.each([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])('two offline devices, of which the %s syncs first', (first, second) => {
  async function start() {
    const practice = await openPractice();
    async function agreedCalendar() {
      await syncAll(practice[first], practice[second]);
      const meetings = await calendar(practice.phone);
      expect(await calendar(practice.laptop)).toEqual(meetings);
      expect([...(await outbox(practice.phone)), ...(await outbox(practice.laptop))]).toEqual([]);
      return meetings;
    }
    return { ...practice, agreedCalendar };
  }

  test('a split neither changes nor doubles a later occurrence that was marked held', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    const id = await book(phone, [clientId], { count: 5 });
    const before = await agreedCalendar();
    const move = { from: before[1].start, to: before[1].start + DAY };
    await dispatch(phone, {
      type: 'series.edit',
      id,
      fromSlot: 1,
      slot: 1,
      patch: { amount: 4000_00 },
      move,
    });
    await hold(laptop, before[3]);

    const moved = ({ id: same, start: from }) => ({ id: same, start: from + DAY, amount: 4000_00 });
    expect(await agreedCalendar()).toMatchObject([
      before[0],
      moved(before[1]),
      moved(before[2]),
      { id: before[3].id, start: before[3].start, amount: 3000_00, status: 'held' },
      moved(before[4]),
    ]);
  });

  test('a held meeting survives the end of its series', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    const id = await book(phone, [clientId], { count: 5 });
    const before = await agreedCalendar();
    await dispatch(phone, { type: 'series.end', id, fromSlot: 1, refundIds: [] });
    await hold(laptop, before[3]);
    expect(await agreedCalendar()).toMatchObject([before[0], { id: before[3].id, status: 'held' }]);
  });

  test('a paid occurrence keeps its amount through a new price', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    const id = await book(phone, [clientId], { count: 2 });
    const before = await agreedCalendar();
    await dispatch(phone, {
      type: 'series.edit',
      id,
      fromSlot: 0,
      slot: 0,
      patch: { amount: 4000_00 },
    });
    await pay(laptop, before[1]);
    expect(await agreedCalendar()).toMatchObject([{ amount: 4000_00 }, { amount: 3000_00 }]);
  });

  test('a cancel made without seeing "held" loses', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    await book(phone, [clientId]);
    const [meeting] = await agreedCalendar();
    await mark(phone, 'meeting.cancel', meeting, { fee: 0, noShow: false, refund: false });
    await hold(laptop, meeting);
    expect(await agreedCalendar()).toMatchObject([{ status: 'held' }]);
  });

  test('marks on different members of a group all survive', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    const members = [
      clientId,
      await addClient(phone, 'Борис'),
      await addClient(phone, 'Вера'),
      await addClient(phone, 'Глеб'),
    ];
    const shares = Object.fromEntries(members.map((id) => [id, 1000_00]));
    await book(phone, members, { type: 'group', amount: 4000_00, shares, count: 1 });
    const [group] = await agreedCalendar();
    await pay(phone, group, members[0]);
    await hold(phone, group);
    await pay(laptop, group, members[1]);
    await mark(laptop, 'meeting.attend', group, { clientId: members[2], absenceFee: 0 });
    expect(statesOf(await agreedCalendar())).toEqual(['paid', 'paid', 'free', 'unpaid']);
  });

  test('the last place of a package pays for one meeting only', async () => {
    const { phone, laptop, clientId, agreedCalendar } = await start();
    await create(phone, 'package.create', {
      fields: {
        clientId,
        meetingType: 'client',
        amount: 2500_00,
        size: 1,
        paidOn: PAID_ON,
        coversFrom: START,
      },
    });
    await agreedCalendar();
    for (const [index, device] of [phone, laptop].entries()) {
      await book(device, [clientId], { start: START + index * DAY });
      await hold(device, (await calendar(device))[0]);
      expect(statesOf(await calendar(device))).toEqual(['paid']);
    }
    expect(statesOf(await agreedCalendar()).sort()).toEqual(['paid', 'unpaid']);
    expect(await all(phone, 'package')).toMatchObject([{ spent: 1 }]);
  });
});
