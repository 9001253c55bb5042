import {readFileSync} from 'node:fs';

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows references, and takes the first member of a union. */
export function resolveSchema(schema) {
  const target = schema.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1)]
    : (schema.allOf ?? schema.anyOf)?.[0];
  return target ? resolveSchema(target) : schema;
}

function buildPartSchema(parameters, part) {
  const properties = parameters
    .filter(parameter => parameter.in === part)
    .map(({name, schema}) => [name, schema]);
  return {type: 'object', properties: Object.fromEntries(properties)};
}

/** Every operation, with a schema for each part of its request. */
export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([pathTemplate, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => {
      const {operationId, parameters = [], requestBody} = operation;
      const [contentType, content] =
        Object.entries(requestBody?.content ?? {})[0] ?? [];
      const schemas = {
        path: buildPartSchema(parameters, 'path'),
        query: buildPartSchema(parameters, 'query'),
        header: buildPartSchema(parameters, 'header'),
        ...(content && {body: content.schema}),
      };
      return {operationId, method, pathTemplate, contentType, schemas};
    }),
);

/** Lists `schema` and everything inside it, each with its path of keys. */
export function listFields(unresolvedSchema, keys = []) {
  const schema = resolveSchema(unresolvedSchema);
  const children = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  return [
    {keys, schema},
    ...children.flatMap(([key, child]) => listFields(child, [...keys, key])),
  ];
}
