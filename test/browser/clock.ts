/** Wednesday 10 March 2027, 09:00 in Moscow. Tests never depend on the real date. */
export const MORNING = '2027-03-10T09:00:00+03:00';

/** Shifts a profile's clock and lets it run, leaving its timers real. */
export async function shiftClock(context, offset) {
  const script = `{
    if (!('clockOffset' in globalThis)) {
      const now = ((real) => () => real() + globalThis.clockOffset)(Date.now);
      globalThis.Date = new Proxy(Date, {
        construct: (Real, parts, Own) => Reflect.construct(Real, parts.length ? parts : [now()], Own),
        get: (Real, name) => (name === 'now' ? now : Real[name]),
      });
    }
    globalThis.clockOffset = ${offset};
  }`;
  await context.addInitScript(script);
  for (const page of context.pages()) await page.evaluate(script);
}
