// Node and browsers provide these built-ins, so neither the tests nor the preview would fail.
const message = 'Hermes does not provide this built-in.';

const missingProperties = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'DurationFormat',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
];

const missingGlobals = [
  'FinalizationRegistry',
  'Temporal',
  'Buffer',
  'crypto',
  'document',
  'localStorage',
];

exports.hermesRules = {
  'no-restricted-properties': [
    'error',
    ...missingProperties.map((entry) => ({ ...entry, message })),
  ],
  'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({ name, message }))],
};
