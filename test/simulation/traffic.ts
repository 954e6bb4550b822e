import { strictEqual } from 'node:assert';
import { ApiError } from '@/domain/api/errors';
import { isApiError, Unreachable } from '@/lib/api';
import { backfillPortion, pull } from '@/lib/sync/pull';
import { pushDue } from '@/lib/sync/push';
import { Crash } from './phone';
import { itemsIn } from './wire';

const loops = { push: pushDue, pull, backfill: backfillPortion };

/** Lets a device do something, starts it again if it died meanwhile, and checks it. */
export async function onPhone(world, phone, work) {
  const result = await work().catch((error) => {
    if (!(error instanceof Crash)) throw error;
  });
  if (phone.statementsToLive < 0) {
    world.note('crash', phone.name);
    await phone.launch();
  }
  await world.checkPhone(phone);
  return result;
}

/** Starts a turn of one of the app's loops, unless one is running. Resolves to its first message. */
export function startTurn(world, phone, loop) {
  const { busyLoops } = phone;
  if (busyLoops.has(loop)) return undefined;
  busyLoops.add(loop);
  async function turn() {
    try {
      if (phone.signedOut) await phone.renewToken();
      phone.signedOut = false;
      await loops[loop](phone);
    } catch (error) {
      if (![ApiError, Unreachable, Crash].some((kind) => error instanceof kind)) throw error;
      phone.signedOut ||= isApiError(error, 'unauthorized');
    } finally {
      busyLoops.delete(loop);
    }
  }
  return onPhone(world, phone, () => world.network.start(turn));
}

const HELD = Symbol('held');

/** What can become of a request. Each resolves to what its sender hears, if anything. */
const fates = {
  arrives: (world, message) => world.deliver(message),
  'slow request': async () => HELD,
  'lost request': async () => null,
  'lost reply': (world, message) => world.deliver(message).then(() => null),
  'failed commit': (world, { request }) => world.server.handleWithoutCommit(request),
  'proxy error': async ({ dice }) => ({
    statusCode: dice.pick([413, 429, 500, 502, 504]),
    body: '',
  }),
  async 'slow reply'(world, message) {
    message.reply = await world.deliver(message);
    return HELD;
  },
  async 'delayed request'(world, message) {
    world.network.strays.push(message);
    return null;
  },
  async 'repeated request'(world, message) {
    world.network.strays.push(message);
    await world.deliver(message);
    return world.deliver(message);
  },
};
const faults = Object.keys(fates).filter((fate) => fate !== 'arrives');

function fateOf(world, { sender, request }, faultRate) {
  const items = itemsIn(request).map((sent) => {
    const item = world.items.get(sent.id);
    strictEqual(
      JSON.stringify(sent),
      (item.sentAs ??= JSON.stringify(sent)),
      'A sent item changed',
    );
    return item;
  });
  if (sender.offline) return 'lost request';
  if (items.some(({ breaksServer }) => breaksServer)) return 'failed commit';
  const rate = items.length ? faultRate : faultRate / 2;
  return world.dice.chance(rate) ? world.dice.pick(faults) : 'arrives';
}

const MOST_REQUESTS = 500;

/** Carries a task's requests one after another, until it ends or the network holds one up. */
export async function carryOn(world, first, faultRate) {
  for (let message = first, count = 0; message; count++) {
    if (count > MOST_REQUESTS) throw new Error('A device never stops asking');
    const { sender, request } = message;
    let { reply } = message;
    if (!reply) {
      const fate = fateOf(world, message, faultRate);
      if (fate !== 'arrives') world.note(fate, sender.name, request.url);
      reply = await fates[fate](world, message);
    }
    if (reply === HELD) return;
    message = await onPhone(world, sender, () => world.network.answer(message, reply));
  }
}

export const runTurn = async (world, phone, loop, faultRate = 0) =>
  carryOn(world, await startTurn(world, phone, loop), faultRate);

export async function syncFully(world, phone) {
  if (phone.view.outbox.length) await runTurn(world, phone, 'push');
  await runTurn(world, phone, 'pull');
  while (phone.view.backfill && !phone.signedOut) await runTurn(world, phone, 'backfill');
}
