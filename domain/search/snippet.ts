import { foldPlain, plainText } from './letters';
import { SHORTEST_INFLECTED, WORD, type Term } from './words';

export type Snippet = { text: string; marked: boolean }[];

const LEAD = 50;
const LENGTH = 180;

const standsFor = ({ prefixes, forms }: Term, word: string) =>
  prefixes.some((prefix) => word.startsWith(prefix)) || forms.includes(word);

const isMatch = (terms: readonly Term[], word: string) =>
  terms.some(
    (term) =>
      standsFor(term, word) ||
      (word.includes('-') && word.split('-').some((part) => standsFor(term, part))),
  );

/** «в» of «тревога в школе» begins words all over a note, and would draw the passage to them. */
const isTelling = ({ prefixes }: Term) =>
  prefixes.some((prefix) => prefix.length >= SHORTEST_INFLECTED);

/** The matches that one passage has room for, from the first on. */
function firstMatches(folded: string, terms: readonly Term[]) {
  const spellings = terms.flatMap(({ prefixes, forms }) => [...prefixes, ...forms]);
  const earliest = Math.min(
    ...spellings.map((each) => folded.indexOf(each)).filter((at) => at >= 0),
  );
  // No word before this can match, and walking through them all is most of a snippet's cost.
  const skipped = folded.lastIndexOf(' ', earliest) + 1;
  const matches: { start: number; end: number }[] = [];
  for (const { 0: word, index } of folded.slice(skipped).matchAll(WORD)) {
    const start = skipped + index;
    if (matches[0] && start > matches[0].start + LENGTH - LEAD) break;
    if (isMatch(terms, word)) matches.push({ start, end: start + word.length });
  }
  return matches;
}

/** A short passage around the first match, cut at spaces, with each match marked. */
export function snippetOf(source: string, typed: readonly Term[]): Snippet {
  const terms = typed.some(isTelling) ? typed.filter(isTelling) : typed;
  const text = plainText(source);
  const matches = firstMatches(foldPlain(text), terms);

  const first = matches[0]?.start ?? 0;
  const from = first <= LEAD ? 0 : first - LEAD + text.slice(first - LEAD, first).search(/\s/) + 1;
  const reach = Math.max(from + LENGTH, matches.at(-1)?.end ?? 0);
  const to = reach + Math.max(0, `${text.slice(reach, reach + 20)} `.search(/\s/));

  const parts: Snippet = [];
  let position = from;
  for (const { start, end } of matches) {
    parts.push(
      { text: text.slice(position, start), marked: false },
      { text: text.slice(start, end), marked: true },
    );
    position = end;
  }
  parts.push({ text: text.slice(position, to) + (to < text.length ? '…' : ''), marked: false });
  if (from > 0) parts[0]!.text = `…${parts[0]!.text}`;
  return parts
    .filter((part) => part.text)
    .map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
}
