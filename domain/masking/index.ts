export { maskText } from './mask-text';
export { restoreQuote, restoreWording, unmaskText } from './restore';
export type { Masked, MaskOptions, Person, Replacement } from './types';
