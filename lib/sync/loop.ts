const FIRST_BACKOFF = 1000;
const LONGEST_BACKOFF = 15_000;

export type Loop = ReturnType<typeof startLoop>;

/** Runs `turn` over and over, resting as long as it says, or until nudged. Failures back off. */
export function startLoop(
  turn: (afterFailure: boolean) => Promise<number>,
  onFailure: (error: unknown) => void,
) {
  let stopped = false;
  let nudged = false;
  let failures = 0;
  let wake = () => {};

  const rest = (delay: number) =>
    new Promise<void>((resolve) => {
      const timer = delay === Infinity ? undefined : setTimeout(resolve, delay);
      wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  async function run() {
    while (!stopped) {
      nudged = false;
      let delay;
      try {
        delay = await turn(failures > 0);
        failures = 0;
      } catch (error) {
        if (stopped) return;
        onFailure(error);
        delay = Math.min(LONGEST_BACKOFF, FIRST_BACKOFF * 2 ** failures++);
      }
      if (!nudged && !stopped && delay > 0) await rest(delay);
    }
  }
  void run();

  function nudge() {
    nudged = true;
    wake();
  }

  return {
    nudge,
    /** A nudge that doesn't cut a backoff short. */
    resume: () => (failures ? undefined : nudge()),
    stop() {
      stopped = true;
      wake();
    },
  };
}
