import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startLoop } from './loop';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function startFailing() {
  const turns = [];
  const loop = startLoop(
    () => Promise.reject(new Error()),
    () => turns.push(Date.now() / 1000),
  );
  return { loop, turns };
}

test('failures back off up to fifteen seconds', async () => {
  const { turns } = startFailing();
  await vi.advanceTimersByTimeAsync(45_000);
  expect(turns).toEqual([0, 1, 3, 7, 15, 30, 45]);
});

test('a nudge cuts a backoff short, resuming does not, and stopping ends it', async () => {
  const { loop, turns } = startFailing();
  for (const step of [loop.resume, loop.nudge, loop.stop]) {
    await vi.advanceTimersByTimeAsync(250);
    step();
  }
  await vi.advanceTimersByTimeAsync(60_000);
  expect(turns).toEqual([0, 0.5]);
});

test('a nudge during a turn brings another turn', async () => {
  const turn = vi.fn(async () => Infinity);
  startLoop(turn, () => {}).nudge();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(turn).toHaveBeenCalledTimes(2);
});
