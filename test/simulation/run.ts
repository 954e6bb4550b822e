import { parseArgs } from 'node:util';
import * as z from 'zod';
import { withoutSafeguard } from './safeguards';
import { simulate } from './simulate';

const count = z.coerce.number().int().min(1);
const options = z.object({
  seeds: count.default(50),
  from: z.coerce.number().int().min(0).default(1),
  steps: count.optional(),
  without: z.enum(Object.keys(withoutSafeguard)).optional(),
  log: z.boolean().default(false),
});

async function main() {
  const text = { type: 'string' };
  const { values } = parseArgs({
    options: { seeds: text, from: text, steps: text, without: text, log: { type: 'boolean' } },
  });
  const { seeds, from, log: printsLog, ...settings } = options.parse(values);
  const flags = Object.entries(settings).map(([name, value]) => ` --${name} ${value}`);
  const totals = {};
  let failures = 0;

  for (let seed = from; seed < from + seeds; seed++) {
    const { failure, log, tally } = await simulate(seed, settings);
    for (const [event, times] of Object.entries(tally))
      totals[event] = (totals[event] ?? 0) + times;
    if (printsLog) console.log(log.join('\n'));
    if (!failure) continue;
    failures += 1;
    console.error(`Seed ${seed} failed:`, printsLog ? failure : failure.message);
    console.error(
      `Replay it: npm run simulate -- --seeds 1 --from ${seed}${flags.join('')} --log\n`,
    );
  }

  const counts = Object.keys(totals)
    .sort()
    .map((event) => `${event} ${totals[event]}`);
  console.log(`${counts.join(', ')}\n${seeds} seeds from ${from}: ${failures} failed`);
  process.exitCode = failures ? 1 : 0;
}

// A run that hangs leaves Node with nothing to wait for, and must not pass for a success.
process.exitCode = 2;
main().catch((error) =>
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message),
);
