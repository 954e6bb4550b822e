import { deepStrictEqual } from 'node:assert';
import { Refusal } from '@/domain/actions';
import { MemoryRows } from '@/domain/actions/memory-rows';

export const live = (rows, kind) =>
  [...rows.values()].flatMap((row) => (row.kind === kind && row.data ? [row.data] : []));

export const isDeleted = (rows, id) => rows.get(id)?.data === null;

/** Several times quicker than Node's own comparison, which is left to explain a difference. */
function isSame(a, b) {
  if (a === b || !a || !b || typeof a !== 'object') return a === b;
  for (const key in a) if (!isSame(a[key], b[key])) return false;
  for (const key in b) if (!(key in a) && b[key] !== undefined) return false;
  return typeof b === 'object';
}

export function assertSameRows(actual, expected) {
  for (const id of new Set([...actual.keys(), ...expected.keys()])) {
    const [a, b] = [actual.get(id), expected.get(id)];
    if (a?.kind === b?.kind && isSame(a.data, b.data)) continue;
    deepStrictEqual({ id, kind: a?.kind, data: a?.data }, { id, kind: b?.kind, data: b?.data });
  }
}

/** Applies items in memory. `effects` has each item with its changes, or null if it is refused. */
export async function replayed(rows, items) {
  const practice = new MemoryRows(rows.values());
  const effects = [];
  for (const { id, at, action } of items) {
    const changes = await practice
      .apply({ id, at, action })
      .catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
    effects.push({ id, action, changes });
  }
  return { rows: practice.rows, effects };
}
