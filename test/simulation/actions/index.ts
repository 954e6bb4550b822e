import { deepStrictEqual, ok } from 'node:assert';
import { actionSchema, actionTypes, Refusal } from '@/domain/actions';
import { dispatch } from '@/lib/sync/outbox';
import { changedIds } from '@/lib/sync/replay';
import { NothingToActOn, sceneOf } from '../scene';
import { calendarActions } from './calendar';
import { journalActions } from './journal';
import { moneyActions } from './money';
import { peopleActions } from './people';

const generators = { ...peopleActions, ...calendarActions, ...moneyActions, ...journalActions };
deepStrictEqual(
  { withoutGenerator: actionTypes.filter((type) => !generators[type]) },
  { withoutGenerator: [] },
);

const usualWeights = {
  ...Object.fromEntries(actionTypes.map((type) => [type, 1])),
  'entry.save': 12,
  'entry.resolve': 2,
  'client.update': 4,
  'client.erase': 0.6,
  'inquiry.convert': 2,
  'meeting.hold': 3,
  'meeting.pay': 2,
  'series.edit': 3,
  // These seldom find anything to be done to.
  'meeting.restore': 4,
  'timeOff.delete': 4,
  'draft.mark': 3,
  'draft.delete': 2,
  'expense.update': 3,
  'debt.settle': 3,
};

/** Each run leans towards one area, so that its devices meet on the same rows. */
export function actionWeights(dice) {
  const area = dice.pick([peopleActions, calendarActions, moneyActions, journalActions]);
  return Object.fromEntries(
    Object.entries(usualWeights).map(([type, weight]) => [type, weight * (type in area ? 4 : 1)]),
  );
}

/** Does an action on a device, as a screen would. False if there was nothing to do it to. */
export async function act(world, phone, type, generate = generators[type]) {
  try {
    const { onDone, writer, ...fields } = await generate(sceneOf(world, phone));
    const action = actionSchema.parse({ type, ...fields });
    const changes = await dispatch(phone, action);
    onDone?.(changes);
    if (writer) world.writers.set(action.id, new Set(world.writers.get(action.id)).add(writer));
    if (changes.length) await noteQueued(world, phone, action, changes);
    return true;
  } catch (error) {
    if (error instanceof NothingToActOn || error instanceof Refusal) return false;
    throw error;
  }
}

async function noteQueued(world, phone, action, changes) {
  await phone.look();
  const { id, at } = phone.view.outbox.at(-1);
  const merged = world.items.has(id);
  ok(!merged || action.type === 'entry.save', 'An action changed rows and queued nothing');
  world.note(action.type, phone.name, merged ? 'merged' : `${id} ${at}`, JSON.stringify(action));
  if (merged) return;
  world.items.set(id, { id, phone, action, order: world.items.size, rowIds: changedIds(changes) });
}
