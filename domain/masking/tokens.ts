import type { Finding, FindingKind, Masked, Replacement } from './types';

const LETTERS: Record<FindingKind, string> = {
  listed: 'C',
  stranger: 'N',
  phone: 'T',
  email: 'E',
  link: 'L',
  hidden: 'W',
};

export const TOKEN = /\[[A-Z]\d{1,9}\]/g;

export function standsForPerson(token: string): boolean {
  return token[1] === LETTERS.listed || token[1] === LETTERS.stranger;
}

/** Skips the tokens that the note itself contains, so that each token has one meaning. */
function tokenIssuer(text: string) {
  const taken = new Set(text.match(TOKEN));
  const issued = new Map<string, string>();
  const lastNumbers = new Map<FindingKind, number>();

  return (kind: FindingKind, identity: string): string => {
    const known = issued.get(`${kind} ${identity}`);
    if (known) return known;
    let number = lastNumbers.get(kind) ?? 0;
    let token: string;
    do token = `[${LETTERS[kind]}${++number}]`;
    while (taken.has(token));
    lastNumbers.set(kind, number);
    issued.set(`${kind} ${identity}`, token);
    return token;
  };
}

/** Overlapping findings become one, so no part of either is left showing. */
function mergeOverlaps(findings: readonly Finding[]): Finding[] {
  const merged: Finding[] = [];
  for (const finding of [...findings].sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = merged[merged.length - 1];
    if (last && finding.start < last.end) last.end = Math.max(last.end, finding.end);
    else merged.push({ ...finding });
  }
  return merged;
}

export function replaceWithTokens(
  text: string,
  findings: readonly Finding[],
  ownCount: number,
): Masked {
  const tokenFor = tokenIssuer(text);
  // The text's own clients take the first numbers, whoever is mentioned first.
  for (let person = 0; person < ownCount; person++) tokenFor('listed', String(person));

  const replacements: Replacement[] = [];
  let masked = '';
  let copiedTo = 0;
  for (const { start, end, kind, identity } of mergeOverlaps(findings)) {
    const token = tokenFor(kind, identity);
    masked += text.slice(copiedTo, start);
    replacements.push({
      token,
      original: text.slice(start, end),
      start: masked.length,
      end: masked.length + token.length,
    });
    masked += token;
    copiedTo = end;
  }
  return { text: masked + text.slice(copiedTo), replacements };
}
