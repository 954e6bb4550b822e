/** Takes away what Node has and Hermes lacks, so that relying on it fails here too. */
const lacking = [
  [globalThis, ['crypto', 'WebAssembly', 'SharedArrayBuffer', 'FinalizationRegistry']],
  [Intl, ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'Segmenter']],
  [Intl, ['DisplayNames', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Promise, ['withResolvers']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
];

for (const [owner, names] of lacking) for (const name of names) delete owner[name];
