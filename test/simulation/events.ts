import { deepStrictEqual } from 'node:assert';
import { newInquiry } from '@/domain/actions/inquiries';
import { DAY, HOUR, MINUTE } from '@/domain/time/days';
import { dependantsOf, discardItem, retryItem } from '@/lib/sync/outbox';
import { changePractice } from '@/server/sync/practice-writer';
import { act } from './actions';
import { peopleActions } from './actions/people';
import { Phone } from './phone';
import { sceneOf } from './scene';
import { carryOn, onPhone, runTurn } from './traffic';
import { givingUpWords } from './words';

const YEAR = 365 * DAY;
const SKEWS = [0, 3 * MINUTE, -3 * MINUTE, 5 * HOUR, -2 * DAY, YEAR, -50 * YEAR, 80 * YEAR];

export const failedItems = (phone) => phone.view.outbox.filter(({ state }) => state === 'failed');

export const discard = (world, phone, { id }) =>
  givingUpWords(world, () =>
    onPhone(world, phone, async () => {
      const named = await dependantsOf(phone, id);
      deepStrictEqual(await discardItem(phone, id), named);
      for (const item of [{ id }, ...named]) world.items.get(item.id).discarded = true;
      world.note('discard', phone.name, id, ...named.map((item) => item.id));
    }),
  );

export function setAccess(world, account, until) {
  world.practiceOf(account).account.accessUntil = until;
}

export const eventWeights = {
  act: 42,
  sync: 26,
  resume: 8,
  stray: 3,
  toggleOffline: 2,
  crash: 2.5,
  setClock: 1.5,
  breakItem: 1,
  mendItem: 4,
  toggleAccess: 0.8,
  receiveInquiry: 0.5,
  signOut: 0.6,
  backUp: 1,
  restore: 0.7,
};

/** One step of a run, on the device that the dice chose. */
export const events = {
  act: (world, phone) =>
    onPhone(world, phone, async () => {
      while (!(await act(world, phone, world.dice.weighted(world.actionWeights))));
    }),

  async sync(world, phone) {
    for (const loop of ['push', 'pull', 'backfill']) {
      const hasWork = { push: phone.view.outbox.length, pull: true, backfill: phone.view.backfill };
      if (hasWork[loop] && world.dice.chance(0.75))
        await runTurn(world, phone, loop, world.faultRate);
    }
  },

  resume: (world) => carryOn(world, world.dice.pick(world.network.inFlight), world.faultRate),

  async stray(world) {
    const { strays } = world.network;
    const [message] = strays.splice(world.dice.between(0, strays.length - 1), 1);
    if (message) await world.deliver(message);
  },

  toggleOffline(world, phone) {
    for (const each of world.phones) each.offline = each === phone && !phone.offline;
  },

  crash(world, phone) {
    phone.statementsToLive = world.dice.between(0, 30);
  },

  setClock(world, phone) {
    phone.skew = world.dice.pick(SKEWS);
    world.note('clock change', phone.name, phone.skew);
  },

  async breakItem(world, phone) {
    const item = world.items.get(world.dice.pick(phone.view.outbox)?.id);
    if (!item) return;
    item.breaksServer = true;
    for (let tries = world.dice.pick([1, 5, 5]); tries > 0; tries--) {
      world.server.clock.now += MINUTE;
      await runTurn(world, phone, 'push');
    }
  },

  async mendItem(world, phone) {
    const item = world.dice.pick(failedItems(phone));
    if (!item) return;
    if (world.dice.chance(0.5)) return discard(world, phone, item);
    world.note('retry', phone.name, item.id);
    world.items.get(item.id).breaksServer = false;
    await onPhone(world, phone, () => retryItem(phone, item.id));
  },

  toggleAccess(world, { account }) {
    const ended = world.practiceOf(account).account.accessUntil <= world.now;
    world.note(ended ? 'purchase' : 'expiry', account.name);
    setAccess(world, account, world.now + (ended ? 30 * DAY : 0));
  },

  async receiveInquiry(world, phone) {
    const { id, fields } = peopleActions['inquiry.create'](sceneOf(world, phone));
    await changePractice(world.server.storage, world.practiceOf(phone.account).account, (rows) =>
      rows.create('inquiry', newInquiry(id, fields, 'page', world.now)),
    );
    await world.checkServer(phone.account);
  },

  signOut: (world, phone) =>
    givingUpWords(world, async () => {
      world.note('sign-out', phone.name);
      await phone.wipe();
      world.phones[world.phones.indexOf(phone)] = await Phone.signIn(
        world,
        phone.account,
        `${phone.name}'`,
      );
    }),

  backUp(world) {
    world.note('backup');
    world.backups.push(world.server.storage.backUp());
  },

  restore: (world) =>
    givingUpWords(world, async () => {
      const backup = world.dice.pick(world.backups);
      world.note('restore', world.backups.indexOf(backup));
      world.restores += 1;
      world.server.clock.now += 10 * MINUTE;
      await world.server.storage.restore(backup, world.now);
      for (const account of world.accounts) await world.checkRestored(account);
    }),
};
