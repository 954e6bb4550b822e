import { splitWords } from './language/words';
import { findAddresses } from './steps/addresses';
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
  const words = splitWords(text);
  const findings = [
    ...findAddresses(text),
    ...findPhones(text, people),
    ...findNames(words, people, ownCount),
    ...findHiddenWords(text, words, options.hiddenWords ?? []),
  ];
  return replaceWithTokens(text, findings, ownCount);
}
