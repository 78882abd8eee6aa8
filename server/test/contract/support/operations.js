import $RefParser from '@apidevtools/json-schema-ref-parser';
import { fileURLToPath } from 'node:url';

const API_SPEC_PATH = fileURLToPath(new URL('../../../openapi.yaml', import.meta.url));

function toObjectSchema(parameters, location) {
  const located = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    required: located.filter(({ required }) => required).map(({ name }) => name),
    properties: Object.fromEntries(located.map(({ name, schema }) => [name, schema])),
    additionalProperties: location !== 'query',
  };
}

function toOperation(path, pathItem, method) {
  const { operationId, security, requestBody, parameters = [] } = pathItem[method];
  const allParameters = [...(pathItem.parameters ?? []), ...parameters];
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  return {
    operationId,
    method: method.toUpperCase(),
    path,
    mediaType,
    isPublic: security?.length === 0,
    schemas: {
      params: toObjectSchema(allParameters, 'path'),
      query: toObjectSchema(allParameters, 'query'),
      ...(content && { body: content.schema }),
    },
  };
}

const { paths } = await $RefParser.dereference(API_SPEC_PATH);

/** Every operation of openapi.yaml, with a JSON schema for each part of its request. */
export const OPERATIONS = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.keys(pathItem)
    .filter(key => pathItem[key].responses)
    .map(method => toOperation(path, pathItem, method)),
);

export function getOperation(operationId) {
  return OPERATIONS.find(operation => operation.operationId === operationId);
}
