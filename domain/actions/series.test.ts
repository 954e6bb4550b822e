import { beforeEach, describe, expect, it } from 'vitest';
import {
  ANNA,
  at,
  BORIS,
  cancel,
  editSeries,
  endSeries,
  GROUP,
  hold,
  pay,
  restore,
  update,
  VERA,
  writeEntry,
} from '@/test/domain/actions';
import { newPractice } from '@/test/domain/practice';

let practice, nth;
beforeEach(async () => {
  practice = await newPractice();
  nth = practice.nth;
});

const days = () =>
  practice
    .times()
    .map((time) => time.slice(0, 5))
    .join(' ');
const each = (field) => practice.meetings().map((meeting) => meeting[field]);

describe('the end of a series', () => {
  it('includes its last date', async () => {
    await practice.weekly('03-01 23:30', null, {}, { end: { by: 'date', until: '2027-03-15' } });
    expect(days()).toBe('03-01 03-08 03-15');
  });

  it('is refused before the start', async () => {
    const end = { by: 'date', until: '2027-03-01' };
    await expect(practice.weekly('03-02 10:00', null, {}, { end })).rejects.toThrow(
      'ends_before_start',
    );
  });

  it.each([
    { interval: 0 },
    { interval: 53 },
    { end: { by: 'count', count: 0 } },
    { end: { by: 'count', count: 521 } },
  ])('is refused as %j', (repeat) =>
    expect(practice.weekly('03-01 10:00', 4, {}, repeat)).rejects.toThrow(/"(interval|count)"/),
  );

  it('adds meetings only ahead when a finished series is taken up again', async () => {
    await practice.weekly('02-01 10:00', 2);
    await practice.do(editSeries(nth(2), 'all', { end: { by: 'count', count: 4 } }));
    expect(days()).toBe('02-01 02-08 03-01 03-08');
  });
});

describe('cancelling', () => {
  beforeEach(() => practice.weekly('03-01 10:00', 10));

  it('one meeting keeps it visible, adds none and can be undone', async () => {
    await practice.do(cancel(nth(4)));
    expect([nth(4).status, practice.meetings().length]).toEqual(['cancelled', 10]);
    await practice.do(restore(nth(4)));
    expect(each('status')).toEqual(Array(10).fill('scheduled'));
  });

  it('this and following removes the tail, moved occurrences included', async () => {
    const fourth = nth(4);
    await practice.do(update(nth(6), { start: at('03-02 12:00') }), endSeries(fourth, 'following'));
    expect(days()).toBe('03-01 03-08 03-15');
  });

  it('from the first leaves no empty series', async () => {
    await practice.do(endSeries(nth(1), 'following'));
    expect(practice.rows.all('series')).toEqual([]);
  });

  it('all keeps what is held, paid or written about, and returns only the chosen money', async () => {
    await practice.do(hold(nth(1)), pay(nth(2)), writeEntry('План', nth(3)), pay(nth(4)));
    await practice.do(endSeries(nth(5), 'all', [nth(4).id]));
    expect(each('status')).toEqual(['held', 'cancelled', 'cancelled']);
    expect(practice.bills()).toEqual(['3000 unpaid', '3000 paid', '0 free']);
  });
});

describe('rescheduling', () => {
  it('still gives ten when a series of ten is split', async () => {
    await practice.weekly('03-01 10:00', 10);
    await practice.do(editSeries(nth(4), 'following', { to: at('03-24 12:00') }));
    expect(days()).toBe('03-01 03-08 03-15 03-24 03-31 04-07 04-14 04-21 04-28 05-05');
    expect(practice.times().slice(2, 5)).toEqual(['03-15 10:00', '03-24 12:00', '03-31 12:00']);
  });

  it.each([
    ['to the Friday before', '03-19', 'all', '03-05 03-12 03-19 03-26'],
    ['later in the week', '03-25', 'all', '03-11 03-18 03-25 04-01'],
    ['by a week and a day', '03-30', 'all', '03-09 03-16 03-30 04-06'],
    ['by a week', '03-29', 'following', '03-08 03-15 03-29 04-05'],
    ['back over earlier meetings', '03-05', 'following', '03-05 03-08 03-15 03-26'],
  ])('the third of four Mondays %s (%s, %s)', async (_, day, scope, expected) => {
    await practice.weekly('03-08 10:00', 4);
    await practice.do(editSeries(nth(3), scope, { to: at(`${day} 10:00`) }));
    expect(days()).toBe(expected);
  });

  it('all Fridays to the Monday after leaves no empty week', async () => {
    await practice.weekly('03-05 10:00', 3);
    await practice.do(editSeries(nth(3), 'all', { to: at('03-22 10:00') }));
    expect(days()).toBe('03-08 03-15 03-22');
  });

  it('all turns no coming meeting into a past one', async () => {
    await practice.weekly('03-05 10:00', 3);
    practice.now = at('03-03 09:00');
    await practice.do(editSeries(nth(2), 'all', { to: at('03-08 10:00') }));
    expect(days()).toBe('03-05 03-08 03-15');
  });

  it('all brings no past meeting round again', async () => {
    await practice.weekly('03-01 10:00', 3);
    practice.now = at('03-03 09:00');
    await practice.do(editSeries(nth(2), 'all', { to: at('03-12 10:00') }));
    expect(days()).toBe('03-01 03-12 03-19');
  });

  it('by a week steps over a held meeting', async () => {
    await practice.weekly('02-08 10:00', 4);
    await practice.do(hold(nth(3)), editSeries(nth(1), 'all', { to: at('02-15 10:00') }));
    expect(days()).toBe('02-15 02-22 03-01 03-08');
    expect(nth(2).status).toBe('held');
  });

  it('to every other week leaves the past and the count alone', async () => {
    await practice.weekly('02-15 10:00', 5);
    await practice.do(editSeries(nth(3), 'all', { interval: 2 }));
    expect(days()).toBe('02-15 02-22 03-01 03-15 03-29');
  });
});

it('gives a new price to neither a held meeting nor a paid one', async () => {
  await practice.weekly('02-22 10:00', 3);
  await practice.do(hold(nth(1)), pay(nth(2)));
  await practice.do(editSeries(nth(3), 'all', { patch: { amount: 4000_00 } }));
  expect(practice.bills()).toEqual(['3000 unpaid', '3000 paid', '4000 expected']);
});

describe.each([
  ['edit first', (actions) => actions],
  ['mark first', (actions) => actions.reverse()],
])('two offline devices, %s', (_, ordered) => {
  beforeEach(() => practice.weekly('03-01 10:00', 4));

  it('end with one held meeting in the week that one split and the other marked', async () => {
    const split = editSeries(nth(2), 'following', { to: at('03-10 12:00') });
    await practice.do(...ordered([split, hold(nth(3))]));
    expect(days()).toBe('03-01 03-10 03-15 03-24');
    expect(nth(3).status).toBe('held');
  });

  it('keep a held meeting of a tail that was cut off', async () => {
    await practice.do(...ordered([endSeries(nth(2), 'following'), hold(nth(3))]));
    expect([days(), nth(2).status]).toEqual(['03-01 03-15', 'held']);
  });

  it('let "held" win over a cancel that did not see it', async () => {
    await practice.do(...ordered([cancel(nth(1)), hold(nth(1))]));
    expect(nth(1).status).toBe('held');
  });
});

describe('archiving a client', () => {
  const archive = {
    type: 'client.update',
    id: ANNA,
    patch: { status: 'archived' },
    endMeetings: { refund: false },
  };

  it('ends their future meetings and keeps their debt', async () => {
    await practice.weekly('02-22 10:00');
    await practice.book('03-03 10:00');
    await practice.do(hold(nth(1)), cancel(nth(5)), archive);
    expect([days(), practice.balance()]).toEqual(['02-22', -3000_00]);
  });

  it('lets their group go on without them, a restored meeting too', async () => {
    await practice.weekly('03-02 18:00', 2, GROUP);
    await practice.do(cancel(nth(2)), archive, restore(nth(2)));
    expect(each('clientIds')).toEqual(Array(2).fill([BORIS, VERA]));
    expect(each('amount')).toEqual([2500_00, 2500_00]);
  });
});
