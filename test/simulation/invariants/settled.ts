import { deepStrictEqual, ok } from 'node:assert';
import { conflictedCopyId, PAGE_ID, SETTINGS_ID } from '@/domain/ids';
import { statements } from '@/lib/db/driver';
import { searchKinds, searchTableOf } from '@/lib/db/schema';
import { assertSameRows, isDeleted, live } from '../rows';
import { wordsIn } from '../words';

const foundIn = (table) => `
  union all select 'found ' || coalesce(id, '?') from ${table} left join records on seq = ${table}.rowid
    where ${table} match 'word* OR own* OR other*'`;

const DERIVED = statements(`
  select label || ' ' || labels.at || ' ' || coalesce(id, '?') as fact from labels left join records using (seq)
  union all select name || ' ' || value from counters where value <> 0
  ${searchKinds.map(searchTableOf).map(foundIn).join('')}
  order by fact`);

export async function everyoneAgrees({ rows, phones }) {
  const derived = await phones.at(-1).disk.run(DERIVED);
  for (const { name, view, disk } of phones) {
    ok(!view.outbox.length, `The Outbox of ${name} is stuck at ${JSON.stringify(view.outbox[0])}`);
    assertSameRows(view.shown, rows);
    deepStrictEqual(await disk.run(DERIVED), derived);
  }
}

function wasErased(world, { rows, history }, word, { entryId, owner }) {
  if (owner.clientId) return isDeleted(rows, owner.clientId);
  // An entry with no client of its own goes with the people of a meeting that it was linked to.
  const states = [...history.values()];
  const holders = states
    .flatMap((state) => live(state, 'entry'))
    .filter(({ id, body }) => id === entryId || body.includes(word));
  const holderIds = [entryId, ...holders.map(({ id }) => id)];
  const targets = [...world.items.values()]
    .filter(({ action }) => holderIds.includes(action.id))
    .map(({ action }) => action.meeting ?? action.owner?.meeting);
  return [owner.meeting, ...targets, ...holders.map(({ meetingId }) => ({ id: meetingId }))]
    .flatMap((target) => [
      target?.seen?.plan,
      ...states.map((state) => state.get(target?.id)?.data),
    ])
    .some(
      (plan) =>
        plan === null ||
        (plan?.clientIds?.length && plan.clientIds.every((id) => isDeleted(rows, id))),
    );
}

export function savedTextSurvives({ world, account, rows }) {
  const kept = new Set(live(rows, 'entry').flatMap(({ body }) => wordsIn(body)));
  for (const [word, saved] of world.words.saved) {
    if (saved.account !== account) ok(!kept.has(word), `${word} is in another account`);
    else if (!kept.has(word) && !world.words.released.has(word))
      ok(wasErased(world, account, word, saved), `${word} is lost`);
  }
}

function oneWriterMakesNoCopy({ world, rows }) {
  if (world.restores) return;
  const items = [...world.items.values()];
  for (const { copyOf, id } of live(rows, 'entry')) {
    if (!rows.get(copyOf)?.data || world.writers.get(copyOf)?.size > 1) continue;
    // The conflict that made a copy is a writer of it too.
    const beganAsCopy = items.some((item) => conflictedCopyId(item.id) === copyOf);
    const lostItsBase = items.some(({ discarded, action }) => discarded && action.id === copyOf);
    ok(beganAsCopy || lostItsBase, `One writer made the copy ${id} of ${copyOf}`);
  }
}

const patchedRow = {
  'client.update': ({ id }) => id,
  'expense.update': ({ id }) => id,
  'category.update': ({ id }) => id,
  'settings.update': () => SETTINGS_ID,
  'page.update': () => PAGE_ID,
  // Other actions, too, set the rest of a meeting's fields and all of an occurrence's.
  'meeting.update': ({ target, patch }) =>
    !target.seen && (patch.start || patch.durationMin) && target.id,
};

function eachFieldKeepsItsLastArrival({ world, account, rows }) {
  const expected = new Map();
  for (const { action, firstAppliedAfterRestores, changedNothing } of account.applied) {
    const id = patchedRow[action.type]?.(action);
    if (!id) continue;
    const mayBeOfferedOver =
      world.restores && (firstAppliedAfterRestores < world.restores || changedNothing);
    expected.set(id, mayBeOfferedOver ? {} : { ...expected.get(id), ...action.patch });
  }
  for (const [id, fields] of expected) {
    const { data } = rows.get(id);
    if (data) deepStrictEqual(data, { ...data, ...fields });
  }
}

export function onlyRealConflictsCostAnything(state) {
  oneWriterMakesNoCopy(state);
  eachFieldKeepsItsLastArrival(state);
}
