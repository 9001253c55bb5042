// Built-ins that Node and the browser preview have but Hermes 250829098 (React
// Native 0.86) lacks, per its include/hermes/VM/PredefinedStrings.def and
// doc/IntlAPIs.md. Code that uses one passes every test and throws on a phone.
const message = 'Hermes does not implement this API.';

const missingMethods = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts', // Android only, for NumberFormat.
  'getOrInsert',
  'getOrInsertComputed',
  'toSorted',
];

const missingGlobals = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'SharedArrayBuffer',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'document',
  'localStorage',
  'structuredClone',
];

const missingPropertiesByObject = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  URL: ['canParse', 'parse'],
  crypto: ['randomUUID', 'subtle'],
};

module.exports = {
  files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...missingGlobals.map(name => ({name, message})),
    ],
    'no-restricted-properties': [
      'error',
      ...missingMethods.map(property => ({property, message})),
      ...Object.entries(missingPropertiesByObject).flatMap(
        ([object, properties]) =>
          properties.map(property => ({object, property, message})),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!='next']",
        message: 'Hermes has no iterator helpers; spread into an array first.',
      },
      {
        selector:
          "NewExpression[callee.property.name='NumberFormat'] Property[key.name=/^(notation|compactDisplay|signDisplay)$/]",
        message: 'Hermes does not implement this NumberFormat option on iOS.',
      },
    ],
  },
};
