import fc from 'fast-check';

import { getField, listFields, setField } from './fields.js';
import { listInvalidValues, listUnusualPeriods, listUnusualValues } from './generateValues.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD ?? 2);

const PERIOD_END_FIELDS = { start: 'end', startDate: 'endDate', from: 'to' };
const UNKNOWN_FIELD_NAMES = ['unknown', 'orgId', '__proto__', 'constructor'];

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

/** Each is a content type and a body. */
const MALFORMED_BODIES = {
  'application/json': [
    ['application/json', '{"id":'],
    ['application/json', '"text"'],
    ['application/json', 'null'],
    ['application/json', '{"a":1}\0'],
    ['application/json; charset=utf-99', '{}'],
    ['text/plain', 'text'],
    [MULTIPART_TYPE, `${PART_HEADER}a\r\n--b--`],
  ],
  'application/x-www-form-urlencoded': [
    ['application/x-www-form-urlencoded', '%=%E0&a[b]=1&__proto__[a]=1'],
    ['application/x-www-form-urlencoded; charset=utf-99', 'a=1'],
    ['application/json', '{"id":'],
    ['application/json', '{"token":{},"refresh_token":[],"grant_type":1,"email":null}'],
    ['text/plain', 'text'],
  ],
  'multipart/form-data': [
    ['multipart/form-data', PART_HEADER],
    [MULTIPART_TYPE, ''],
    [MULTIPART_TYPE, `${PART_HEADER}truncated`],
    [MULTIPART_TYPE, '--b\r\n\0\r\n\r\n\r\n--b--'],
    [MULTIPART_TYPE, `${PART_HEADER}a\r\n${PART_HEADER}a\r\n--b--`],
    [
      MULTIPART_TYPE,
      '--b\r\nContent-Disposition: form-data; name="a[__proto__]"\r\n\r\n1\r\n--b--',
    ],
    ['application/json', '{}'],
  ],
};

/** The choice depends only on the seed and `key`, so that a new field changes no other's values. */
function sampleValues(values, key) {
  if (values.length <= VALUES_PER_FIELD) return values;
  const seed = [...key].reduce((hash, char) => (hash * 31 + char.codePointAt(0)) | 0, SEED);
  const length = { minLength: VALUES_PER_FIELD, maxLength: VALUES_PER_FIELD };
  return fc.sample(fc.shuffledSubarray(values, length), { seed, numRuns: 1 })[0];
}

function isJsonField(operation, { path }) {
  return path[0] === 'body' && operation.mediaType === 'application/json';
}

/** Without a path parameter, the request would be for another operation. */
function isSendable({ path: [part] }, value) {
  return part !== 'params' || (value !== undefined && value !== '');
}

function varyFields(operation, request, listValues) {
  return listFields(operation).flatMap(field => {
    const values = listValues(field).filter(value => isSendable(field, value));
    return sampleValues(values, `${operation.operationId}.${field.path}`).map(value =>
      setField(request, field.path, value),
    );
  });
}

function listUnknownFieldValues({ path, schema }, request) {
  if (schema.additionalProperties !== false) return [];
  const validValue = getField(request, path);
  return UNKNOWN_FIELD_NAMES.map(name => ({ ...validValue, [name]: { role: 'admin' } }));
}

/** Variants of a valid `request`, each of which has one schema violation. */
export function listInvalidRequests(operation, request) {
  const malformedBodies = MALFORMED_BODIES[operation.mediaType] ?? [];
  const bodySample =
    operation.mediaType === 'application/json'
      ? sampleValues(malformedBodies, operation.operationId)
      : malformedBodies;
  return [
    ...varyFields(operation, request, field =>
      listInvalidValues(field, isJsonField(operation, field)),
    ),
    ...varyFields(operation, request, field => listUnknownFieldValues(field, request)),
    ...bodySample.map(([type, rawBody]) => ({
      ...request,
      headers: { 'Content-Type': type },
      rawBody,
    })),
  ];
}

function varyPeriods(operation, request) {
  return listFields(operation).flatMap(({ path, schema }) => {
    const [part, startName] = path;
    const endName = PERIOD_END_FIELDS[startName];
    if (!endName) return [];
    return sampleValues(listUnusualPeriods(schema), operation.operationId).map(([start, end]) => ({
      ...request,
      [part]: { ...request[part], [startName]: start, [endName]: end },
    }));
  });
}

/** Variants of a valid `request` with values that the schema allows, but no user would enter. */
export function listUnusualRequests(operation, request) {
  return [
    ...varyFields(operation, request, field =>
      listUnusualValues(field, getField(request, field.path)),
    ),
    ...varyPeriods(operation, request),
  ];
}
