import type { Word } from './language/words';

export type Person = {
  name: string;
  alias?: string | null;
  phones: readonly string[];
  email?: string | null;
};

/** `start` and `end` are the token's offsets in the masked text. */
export type Replacement = { token: string; original: string; start: number; end: number };

export type Masked = { text: string; replacements: Replacement[] };

export type MaskOptions = {
  /** Further words to hide, in any letter case and any case form. */
  hiddenWords?: readonly string[];
  /** How many of the first people the text is about. Defaults to 1. */
  ownCount?: number;
};

export type Range = { start: number; end: number };

/** What every step is given. */
export type Note = {
  text: string;
  words: readonly Word[];
  people: readonly Person[];
  ownCount: number;
};

export type FindingKind = 'listed' | 'stranger' | 'phone' | 'email' | 'link' | 'hidden';

/** A stretch of the original text to replace. Findings of one kind and identity share a token. */
export type Finding = Range & { kind: FindingKind; identity: string };
