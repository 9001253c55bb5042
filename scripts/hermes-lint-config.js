// Built-ins that Node and the browser preview have but Hermes 250829098 (React
// Native 0.86) lacks, per its include/hermes/VM/PredefinedStrings.def and
// doc/IntlAPIs.md. Code that uses one passes every test and throws on a phone.
const esX = require('eslint-plugin-es-x');

const message = 'Hermes does not implement this API.';

const missingFeatures = [
  'array-fromasync',
  'array-prototype-tosorted',
  'arraybuffer-prototype-transfer',
  'intl-datetimeformat-prototype-formatrange',
  'intl-numberformat-prototype-formatrange',
  'intl-numberformat-prototype-formattoparts',
  'iterator-prototype-drop',
  'iterator-prototype-every',
  'iterator-prototype-filter',
  'iterator-prototype-find',
  'iterator-prototype-flatmap',
  'iterator-prototype-foreach',
  'iterator-prototype-map',
  'iterator-prototype-reduce',
  'iterator-prototype-some',
  'iterator-prototype-take',
  'iterator-prototype-toarray',
  'map-groupby',
  'map-prototype-getorinsert',
  'map-prototype-getorinsertcomputed',
  'object-groupby',
  'regexp-escape',
  'regexp-modifiers',
  'regexp-v-flag',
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
  URL: ['canParse', 'parse'],
  crypto: ['randomUUID', 'subtle'],
};

module.exports = {
  files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  plugins: {'es-x': esX},
  rules: {
    ...Object.fromEntries(
      missingFeatures.map(feature => [`es-x/no-${feature}`, 'error']),
    ),
    'no-restricted-globals': [
      'error',
      ...missingGlobals.map(name => ({name, message})),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(missingPropertiesByObject).flatMap(
        ([object, properties]) =>
          properties.map(property => ({object, property, message})),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "NewExpression[callee.property.name='NumberFormat'] Property[key.name=/^(notation|compactDisplay|signDisplay)$/]",
        message: 'Hermes does not implement this NumberFormat option on iOS.',
      },
    ],
  },
};
