import { nominativeOf } from './language/nominative';
import { standsForPerson, TOKEN } from './tokens';
import type { Masked, Range } from './types';

/** The original behind a range of the masked text. A token that the range cuts counts whole. */
function originalOf({ text, replacements }: Masked, range: Range): string {
  let original = '';
  let copiedTo = range.start;
  for (const replacement of replacements) {
    if (replacement.end <= range.start || replacement.start >= range.end) continue;
    original += text.slice(copiedTo, replacement.start) + replacement.original;
    copiedTo = replacement.end;
  }
  return original + text.slice(copiedTo, range.end);
}

export function unmaskText(masked: Masked): string {
  return originalOf(masked, { start: 0, end: masked.text.length });
}

/** The author's exact words behind a quote, or null if the sent text has no such quote. */
export function restoreQuote(quote: string, masked: Masked): string | null {
  const start = quote.trim() ? masked.text.indexOf(quote) : -1;
  return start < 0 ? null : originalOf(masked, { start, end: start + quote.length });
}

/** Puts names and contacts back into a sentence that the processor wrote itself. */
export function restoreWording(sentence: string, masked: Masked): string {
  return sentence.replace(TOKEN, (token) => {
    const originals = masked.replacements
      .filter((replacement) => replacement.token === token)
      .map((replacement) => replacement.original);
    return (standsForPerson(token) ? nominativeOf([...new Set(originals)]) : originals[0]) ?? token;
  });
}
