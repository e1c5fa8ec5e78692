/** What Node has and the phones' engine lacks. Code that needs any of it fails here as it would there. */
const MISSING = [
  [
    Intl,
    'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Set.prototype, 'difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [globalThis, 'crypto BroadcastChannel'],
];

for (const [owner, names] of MISSING) for (const name of names.split(' ')) delete owner[name];
