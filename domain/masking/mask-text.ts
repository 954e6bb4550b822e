import { splitWords } from './language/words';
import { findAddresses } from './steps/addresses';
import { findAliases } from './steps/aliases';
import { findHiddenWords } from './steps/hidden-words';
import { findNames } from './steps/names';
import { findPhones } from './steps/phones';
import { replaceWithTokens } from './tokens';
import type { Masked, MaskOptions, Person } from './types';

/** Replaces names and contacts with tokens. The text's own clients come first in `people`. */
export function maskText(
  text: string,
  people: readonly Person[],
  options: MaskOptions = {},
): Masked {
  const ownCount = Math.min(options.ownCount ?? 1, people.length);
  const note = { text, words: splitWords(text), people, ownCount };
  // Of two findings with the same range, the earlier step's gives the token.
  const findings = [
    ...findAddresses(note),
    ...findPhones(note),
    ...findAliases(note),
    ...findHiddenWords(note, options.hiddenWords ?? []),
    ...findNames(note),
  ];
  return replaceWithTokens(text, findings, ownCount);
}
