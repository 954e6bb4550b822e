import { hash } from 'node:crypto';
import { DAY, MINUTE } from '@/domain/time/days';
import { retryItem } from '@/lib/sync/outbox';
import { isCurrent } from '@/server/sync/pull';
import { act, actionWeights } from './actions';
import { discard, events, eventWeights, failedItems, setAccess } from './events';
import { check, onceSettled } from './invariants';
import { Phone } from './phone';
import { carryOn, onPhone, runTurn, syncFully } from './traffic';
import { World } from './world';

const STEPS = 50;
const MOST_SETTLING_ROUNDS = 30;

async function setUp(world) {
  const { dice, phones } = world;
  const [own, other] = [await world.openAccount('own'), await world.openAccount('other')];
  for (const name of ['A', 'B', 'C']) phones.push(await Phone.signIn(world, own, name));
  phones.push(await Phone.signIn(world, other, 'X'));
  world.actionWeights = actionWeights(dice);
  world.faultRate = dice.pick([0.1, 0.3, 0.5]);

  const [first, second, third] = phones;
  const book = (people, repeats) =>
    act(world, first, 'meeting.create', ({ booking, clientIds }) => ({
      id: dice.id(),
      booking: booking(clientIds(people), repeats),
    }));
  await syncFully(world, first);
  for (const type of ['client.create', 'client.create', 'inquiry.create'])
    await act(world, first, type);
  await book(1, true);
  await book(3, dice.chance(0.5));
  await act(world, first, 'entry.save');
  await syncFully(world, first);
  await syncFully(world, second);
  // The third is left in the middle of its first sync.
  await runTurn(world, third, 'pull');
  events.backUp(world);
}

/** The faults end. She retries each failed item once, and discards what fails again. */
async function settle(world) {
  const { network, phones } = world;
  world.note('settling');
  for (const item of world.items.values()) item.breaksServer = false;
  for (const account of world.accounts) setAccess(world, account, world.now + 30 * DAY);
  for (const phone of phones) Object.assign(phone, { offline: false, statementsToLive: Infinity });
  while (network.inFlight.length) await carryOn(world, network.inFlight[0], 0);

  const retried = new Set();
  const isBehind = ({ view, account }) =>
    view.outbox.length ||
    view.backfill ||
    !isCurrent(world.practiceOf(account).account, view.cursor);
  for (let round = 0; round < MOST_SETTLING_ROUNDS && phones.some(isBehind); round++) {
    world.server.clock.now += MINUTE;
    for (const phone of phones.filter(isBehind)) {
      await syncFully(world, phone);
      for (let item; ([item] = failedItems(phone)).length; retried.add(item.id)) {
        if (retried.has(item.id)) await discard(world, phone, item);
        else await onPhone(world, phone, () => retryItem(phone, item.id));
      }
    }
    for (const message of network.strays.splice(0)) await world.deliver(message);
  }
}

/** Runs one seed. The same seed gives the same log and the same `fingerprint`. */
export async function simulate(seed, { without, steps = STEPS } = {}) {
  const world = new World(seed, without);
  const { dice, phones, accounts, log, tally } = world;
  let failure = null;
  try {
    await setUp(world);
    for (let step = 0; step < steps; step++) {
      world.server.clock.now += dice.pick([10, 300, 2000, 20_000]);
      await events[dice.weighted(eventWeights)](world, phones[dice.weighted([4, 4, 3, 1])]);
    }
    await settle(world);
    phones.push(await Phone.signIn(world, accounts[0], 'fresh'));
    await syncFully(world, phones.at(-1));
    for (const account of accounts) {
      const own = phones.filter((phone) => phone.account === account);
      await check(onceSettled, { world, account, rows: account.rows, phones: own });
    }
  } catch (error) {
    failure = error;
  }
  for (const phone of phones) await phone.wipe();
  await world.server.stop();
  const fingerprint = hash('sha256', JSON.stringify([log, phones.map(({ view }) => view.store)]));
  return { failure, log, tally, fingerprint };
}
