import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { maskText } from '@/domain/masking';

const TARGETS = [
  {
    title: 'listed people',
    kinds: ['inflected', 'diminutive', 'possessive', 'lowercase', 'yo', 'initials', 'latin'],
    fault: 'leaked',
    limitPercent: 1,
  },
  { title: 'contacts', kinds: ['phone', 'email', 'handle'], fault: 'leaked', limitPercent: 0 },
  { title: 'strangers', kinds: ['stranger'], fault: 'leaked', limitPercent: 15 },
  { title: 'plain text', kinds: ['plain'], fault: 'over-masked', limitPercent: 3 },
] as const;
const KINDS = TARGETS.flatMap((target) => target.kinds);
const FAULTS = ['leaked', 'over-masked'] as const;

const caseSchema = z.object({
  kind: z.enum(KINDS),
  people: z.array(
    z.object({
      name: z.string(),
      alias: z.string().nullish(),
      phones: z.array(z.string()).default([]),
      email: z.string().nullish(),
    }),
  ),
  text: z.string(),
  hide: z.array(z.string().min(1)),
  keep: z.array(z.string()),
});

type Case = z.infer<typeof caseSchema> & { line: number };
type Fault = (typeof FAULTS)[number];
type Result = Pick<Case, 'kind' | 'line'> & Record<Fault, string[]> & { masked: string };

function explain(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({ path, message }) => `${path.join('.') || 'row'}: ${message}`)
      .join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

function readCases(file: string): Case[] {
  const rows = new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(file))
    .split(/\r\n?|\n/);
  const cases = rows.flatMap((row, index) => {
    if (!row.trim()) return [];
    try {
      return [{ ...caseSchema.parse(JSON.parse(row)), line: index + 1 }];
    } catch (error) {
      throw new Error(`line ${index + 1}: ${explain(error)}`);
    }
  });
  if (cases.length === 0) throw new Error('no cases; expected one JSON object a line');
  return cases;
}

function score({ kind, line, text, people, hide, keep }: Case): Result {
  const masked = maskText(text, people).text;
  return {
    kind,
    line,
    masked,
    leaked: hide.filter((secret) => masked.includes(secret)),
    'over-masked': keep.filter((words) => !masked.includes(words)),
  };
}

const count = (results: Result[], fault: Fault) =>
  results.filter((result) => result[fault].length > 0).length;

function printFaults(results: Result[]): void {
  for (const result of results) {
    for (const fault of FAULTS.filter((name) => result[name].length > 0)) {
      console.log(
        `line ${result.line} (${result.kind}) ${fault} ${JSON.stringify(result[fault])}: ${result.masked}`,
      );
    }
  }
}

function printKinds(results: Result[]): void {
  const printRow = (title: string, cells: readonly (string | number)[]) =>
    console.log(title.padEnd(12) + cells.map((cell) => String(cell).padStart(13)).join(''));
  printRow('kind', ['cases', ...FAULTS]);
  for (const kind of KINDS) {
    const ofKind = results.filter((result) => result.kind === kind);
    if (ofKind.length > 0)
      printRow(kind, [ofKind.length, ...FAULTS.map((fault) => count(ofKind, fault))]);
  }
}

function checkTarget(
  { title, kinds, fault, limitPercent }: (typeof TARGETS)[number],
  results: Result[],
) {
  const relevant = results.filter((result) => kinds.some((kind) => kind === result.kind));
  if (relevant.length === 0) return { isMet: true, summary: `${title}: no cases` };
  const faulty = count(relevant, fault);
  const percent = (100 * faulty) / relevant.length;
  const isMet = percent <= limitPercent;
  const figure = `${faulty} of ${relevant.length} ${fault} (${percent.toFixed(1)}%)`;
  return {
    isMet,
    summary: `${title}: ${figure}, at most ${limitPercent}%: ${isMet ? 'met' : 'MISSED'}`,
  };
}

function main([file, ...extra]: string[]): number {
  if (!file || extra.length > 0) {
    console.error('Usage: npm run eval:masking -- FILE');
    return 2;
  }
  let cases: Case[];
  try {
    cases = readCases(file);
  } catch (error) {
    console.error(`${file}: ${explain(error)}`);
    return 2;
  }
  const results = cases.map(score);
  printFaults(results);
  printKinds(results);
  const checks = TARGETS.map((target) => checkTarget(target, results));
  console.log(['', ...checks.map(({ summary }) => summary)].join('\n'));
  return checks.every(({ isMet }) => isMet) ? 0 : 1;
}

process.exitCode = main(process.argv.slice(2));
