// Each bad value is text as it is sent: JSON in a body, percent-encoded in a URL.

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const UNSTORABLE_STRINGS = ['a\0b', '\x1b[2J\x7f', 'x'.repeat(10_000)];

const IDS = [UNKNOWN_ID, `{${UNKNOWN_ID}}`, '1 OR 1=1', ''];

const TEXTS = [
  '',
  '  ',
  '%_\\',
  `'"; :* & | ! (a) <-> $1`,
  'a\r\nb',
  '__proto__',
  '\u202e\uffff😀e\u0301ßİ',
];

/** For a string with a format or a pattern. */
const MALFORMED_VALUES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30T10:00',
  '2027-13-01T24:60',
  '2027-03-14T02:30',
  '2999-12-31T23:59',
  '999999999999999',
  '999999999999999-999999999',
  'https://',
  'https://[',
  'javascript:alert(1)',
  'a@b@example.com',
];

const NUMBERS = [
  '-1',
  '0',
  '0.5',
  '2147483647',
  '2147483648',
  '9007199254740993',
  '1e999',
];

const WRONG_TYPES = ['null', 'true', '7', '"text"', '[]', '{}'];

const DEEP_NESTING = '['.repeat(10_000) + ']'.repeat(10_000);

/** Invalid percent-encoding, a lone surrogate in UTF-8, and a repeated parameter. */
const MALFORMED_URL_PARTS = ['%', '%ED%A0%80', '1&query=2&cursor=3&cursor=4'];

const MALFORMED_BODIES = [
  '',
  '{',
  '\0\0',
  '"a,b\n1,\0',
  '{"__proto__": {"isAdmin": true}}',
  '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
];

const HEADER_VALUES = ['', '%_\\ÿ', 'x'.repeat(10_000)];

const isId = schema => schema.pattern?.endsWith('{12}$');

function listBadStrings(schema) {
  if (isId(schema) || schema.enum) {
    return IDS;
  }
  const longest = schema.maxLength ? ['😀'.repeat(schema.maxLength)] : [];
  const malformed = schema.format || schema.pattern ? MALFORMED_VALUES : [];
  return [...UNSTORABLE_STRINGS, ...TEXTS, ...longest, ...malformed];
}

/** The limits themselves are valid, and are where arithmetic overflows. */
function listBadNumbers({minimum, maximum}) {
  const limits = [minimum, maximum].filter(limit => limit !== undefined);
  return [...NUMBERS, ...limits.map(String)];
}

function listBadJsonValues(schema, validValue) {
  switch (schema.type) {
    case 'string':
      return [...listBadStrings(schema), '\ud800'].map(text =>
        JSON.stringify(text),
      );
    case 'integer':
      return listBadNumbers(schema);
    case 'array':
      return [2, 1001].map(length =>
        JSON.stringify(Array(length).fill(validValue?.[0] ?? UNKNOWN_ID)),
      );
    case 'object':
      return [JSON.stringify({...validValue, unknownField: 1}), DEEP_NESTING];
    default:
      return [];
  }
}

/** Lists replacements for one field in the `part` path, query, header or body. */
export function listBadValues(part, {keys, schema}, validValue) {
  if (part === 'body') {
    return [
      ...WRONG_TYPES,
      ...listBadJsonValues(schema, validValue),
      ...(keys.length === 0 ? MALFORMED_BODIES : []),
    ];
  }
  if (keys.length === 0) {
    return [];
  }
  if (part === 'header') {
    return HEADER_VALUES;
  }
  const texts =
    schema.type === 'string' ? listBadStrings(schema) : listBadNumbers(schema);
  return [...texts.map(encodeURIComponent), '%00', ...MALFORMED_URL_PARTS];
}
