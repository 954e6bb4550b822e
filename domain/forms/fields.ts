import * as z from 'zod';
import { present } from '../collections';
import { parseAmount } from '../money/amounts';
import { kopecks } from '../records/fields';
import { fold } from '../search/words';

// Forms hold what was typed. These turn it into values, and leave the rules to the records' own schemas.

export const typedAmount = (rule: z.ZodType<number, number> = kopecks) =>
  z
    .string()
    .transform((typed, context) => {
      const parsed = parseAmount(typed.trim() || '0');
      if ('hundredths' in parsed) return Math.min(parsed.hundredths, Number.MAX_SAFE_INTEGER);
      context.addIssue(parsed.problem);
      return z.NEVER;
    })
    .pipe(rule);

/** Anything but a whole number fails the rule's own lower limit, which names the range. */
export const typedNumber = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((typed) =>
      Number(/^\s*(\d{1,9})\s*(м|мин|минут|min|minutes)?\.?\s*$/i.exec(typed)?.[1] ?? -1),
    )
    .pipe(rule);

export const optional = (rule: z.ZodType<string, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(rule.nullable());

/** Tags that differ only in case or ё are one tag, spelled as it was first. */
export function tagsIn(typed: string) {
  const tags = present(typed.split(/[,;]/).map((tag) => tag.replace(/^[\s#]+/, '').trim()));
  return tags.filter(
    (tag, index) => tags.findIndex((other) => fold(other) === fold(tag)) === index,
  );
}

/** Reads a field that matters only for some choices, filing any problem under that field. */
export function fieldReader(context: z.core.$RefinementCtx) {
  const complain = (path: string, message: string) =>
    context.addIssue({ code: 'custom', path: path.split('.'), message });
  function read<T>(path: string, schema: z.ZodType<T>, value: unknown) {
    const result = schema.safeParse(value, { error: problemName });
    if (!result.success) complain(path, result.error.issues[0]!.message);
    return result.data as T;
  }
  return { read, complain };
}

/** Names the problem of a check that has no name of its own. */
export function problemName(issue: z.core.$ZodRawIssue) {
  if (issue.code !== 'too_big') return 'invalid';
  return `${issue.origin === 'string' ? 'tooLong' : 'tooMany'}:${issue.maximum}`;
}
