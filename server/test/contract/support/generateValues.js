import { encodeCursor } from '../../../src/db/cursors.js';

const VALUES_BY_TYPE = {
  null: [null],
  boolean: [true],
  integer: [7],
  number: [1.5],
  string: ['text'],
  array: [[], [[null]]],
  object: [{}, { toString: 1 }],
};

const MALFORMED_VALUES_BY_FORMAT = {
  date: ['2027-02-30', '2027-1-8', '10000-01-01', '2027-01-08T00:00:00Z', '\0'],
  'date-time': ['2027-01-08', '2027-01-08T25:00:00Z', '+010000-01-01T00:00:00Z', 'now', '\0'],
};

const UNUSUAL_VALUES_BY_FORMAT = {
  date: ['0000-01-01', '0001-01-01', '0099-12-31', '1582-10-10', '1900-01-01', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '1900-01-01T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '2027-01-13t10:00:00.123456789012z',
    '2027-01-13 10:00:00+01',
    '9999-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
  ],
  binary: ['', '\0', 'PK\x03\x04', '<a>', '"', '\ufeff'].map(content => new File([content], 'a')),
};

const UNUSUAL_NUMBERS = [0, -1, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

const UNUSUAL_STRINGS = [
  ...['', ' ', 'a\0b', '\ud800', 'a\r\nb', '\u202e', '\u037a', '😀'.repeat(100), 'a'.repeat(4000)],
  ...['__proto__', 'constructor', "'; --", '"', 'a* OR NEAR(', '%', '{"__proto__":1}', 'null'],
  ...['0', '-0.01', '0.000001', '9999999999.99', '-9999999999.99', '9'.repeat(400), '1e400', 'NaN'],
];

const UNUSUAL_CURSORS = [
  null,
  {},
  [],
  [-1],
  [1.5],
  [1e300],
  ['\ud800', 1],
  ['', -1, 0, '', -1],
].map(encodeCursor);

const UNUSUAL_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

function listTypes(schema) {
  return schema.anyOf ? schema.anyOf.flatMap(listTypes) : [schema.type].flat();
}

/** A query, path or form value is a string on the wire, so only a non-string type can be wrong. */
function listWrongTypeValues(schema, isJson) {
  const types = listTypes(schema);
  if (!isJson) return ['integer', 'boolean'].includes(schema.type) ? ['text', '1.5', '1e400'] : [];
  return Object.entries(VALUES_BY_TYPE)
    .filter(([type]) => !types.includes(type) && !(type === 'integer' && types.includes('number')))
    .flatMap(([, values]) => values);
}

/** Values that violate the field's schema. `undefined` leaves the field out. */
export function listInvalidValues({ schema, isRequired }, isJson) {
  return [
    ...listWrongTypeValues(schema, isJson),
    ...(isRequired ? [undefined] : []),
    ...(schema.enum || schema.pattern ? ['constructor', '__proto__', 'a\0b'] : []),
    ...(MALFORMED_VALUES_BY_FORMAT[schema.format] ?? []),
    ...('minimum' in schema ? [schema.minimum - 1] : []),
    ...('maximum' in schema ? [schema.maximum + 1] : []),
    ...('maxLength' in schema ? ['a'.repeat(schema.maxLength + 1)] : []),
  ];
}

/** Values of the field's type and format that no user would enter. */
export function listUnusualValues({ path, schema }, validValue) {
  const types = listTypes(schema);
  const nulls = types.includes('null') ? [null] : [];
  if (schema.enum) return schema.enum;
  if (schema.pattern) return [...nulls, ...UNUSUAL_IDS];
  if (schema.format) return [...nulls, ...UNUSUAL_VALUES_BY_FORMAT[schema.format]];
  if (path.at(-1) === 'cursor') return [...UNUSUAL_CURSORS, ...UNUSUAL_STRINGS];
  if (types.includes('string')) return [...nulls, ...UNUSUAL_STRINGS];
  if (types.includes('integer')) return [...nulls, ...UNUSUAL_NUMBERS];
  if (types.includes('boolean')) return [true, false];
  if (types.includes('array') && validValue) {
    return [0, 2, 201].map(length => Array(length).fill([validValue].flat()[0]));
  }
  return nulls;
}

/** Ordered pairs, so that both ends of a period are extreme at once. */
export function listUnusualPeriods({ format }) {
  const values = UNUSUAL_VALUES_BY_FORMAT[format];
  const laterValues = format === 'date' ? [] : ['0000-01-01T01:00:00Z', '9999-12-31T23:00:00Z'];
  return values.flatMap(start =>
    [...values, ...laterValues].flatMap(end => [
      [start, end],
      [end, start],
    ]),
  );
}
