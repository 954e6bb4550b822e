import { unsavedOccurrences } from '@/domain/calendar/occurrences';
import { unique } from '@/domain/collections';
import { DAY, HOUR } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import { live } from './rows';
import { START, TIME_ZONE } from './server';

/** The device shows nothing that the action could be done to. */
export class NothingToActOn extends Error {}

const CALENDAR = { start: START - 14 * DAY, end: START + 28 * DAY };

/** What a device shows, and the values that someone holding it might enter. */
export function sceneOf(world, phone) {
  const { dice } = world;
  const ownRows = phone.view.shown;
  // The second account now and then aims at ids of the first.
  const trespasses = phone.account !== world.accounts[0] && dice.chance(0.4);
  const rows = trespasses ? withoutContent(world.accounts[0]) : ownRows;

  function oneOf(values) {
    if (!values.length) throw new NothingToActOn();
    return dice.pick(values);
  }
  const all = (kind) => live(rows, kind);
  const any = (kind, suits = () => true) => oneOf(all(kind).filter(suits));
  const label = () => `${phone.account.name}-${dice.between(0, 2 ** 30)}`;
  const instant = () => START + dice.between(-10, 14) * DAY + dice.between(0, 8) * HOUR;
  const price = () => dice.between(1000, 5000) * 100;

  function meeting(suits = () => true) {
    const stored = all('meeting');
    const unsaved = dice.chance(0.5) ? unsavedOccurrences(all('series'), stored, CALENDAR) : [];
    return oneOf([...stored, ...unsaved].filter((each) => !each.hidden && suits(each)));
  }

  const seriesEnd = () =>
    dice.pick([
      { by: 'never' },
      { by: 'count', count: dice.between(2, 6) },
      { by: 'date', until: dayAt(instant() + 24 * DAY, TIME_ZONE) },
    ]);

  function booking(clientIds, repeats = dice.chance(0.4)) {
    const share = price();
    const isGroup = clientIds.length > 1;
    const plan = {
      type: isGroup ? 'group' : clientIds.length ? 'client' : 'supervision',
      title: label(),
      clientIds,
      durationMin: 50,
      videoLink: null,
      direction: clientIds.length ? 'income' : 'expense',
      amount: share * Math.max(1, clientIds.length),
      payerId: null,
      shares:
        isGroup && dice.chance(0.8) ? Object.fromEntries(clientIds.map((id) => [id, share])) : null,
    };
    const repeat = { interval: dice.pick([1, 1, 2]), end: seriesEnd(), timeZone: TIME_ZONE };
    return { start: instant(), plan, repeat: repeats ? repeat : null };
  }

  return {
    dice,
    phone,
    words: world.words,
    rows,
    oneOf,
    all,
    any,
    label,
    instant,
    price,
    meeting,
    seriesEnd,
    booking,
    day: () => dayAt(instant(), TIME_ZONE),
    clientIds: (most) => unique(Array.from({ length: most }, () => any('client').id)),
  };
}

function withoutContent({ rows, name }) {
  const json = JSON.stringify([...rows]).replaceAll(`${name}-`, 'guess-');
  return new Map(JSON.parse(json.replace(/word\d+x/g, 'guess')));
}
