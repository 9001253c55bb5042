import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {ProblemSchema} from '../http/problem.ts';

type JsonObject = Record<string, unknown>;

/**
 * Moves each schema that has a `title` into `components` and leaves a
 * reference, so that generated clients get named types.
 */
function extractNamedSchemas(node: unknown, components: JsonObject): unknown {
  if (Array.isArray(node)) {
    return node.map(item => extractNamedSchemas(item, components));
  }
  if (typeof node !== 'object' || node === null) {
    return node;
  }
  const converted = Object.fromEntries(
    Object.entries(node)
      // Ajv's input normalization is not an OpenAPI keyword.
      .filter(([key]) => key !== 'transform')
      .map(([key, child]) => [key, extractNamedSchemas(child, components)]),
  );
  const {title, nullable, ...schema} = converted;
  if (typeof title !== 'string') {
    return converted;
  }
  if (
    title in components &&
    JSON.stringify(components[title]) !== JSON.stringify(schema)
  ) {
    throw new Error(`Two different schemas have the title ${title}.`);
  }
  components[title] = schema;
  const reference = {$ref: `#/components/schemas/${title}`};
  return nullable ? {allOf: [reference], nullable} : reference;
}

const PROBLEM_RESPONSE = {
  description: 'The request was refused or failed.',
  content: {'application/problem+json': {schema: ProblemSchema}},
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: {title: 'Foyer API', version: '1'},
      components: {
        securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: {
        ...schema,
        hide: !schema?.operationId,
        security: route.config?.access === 'public' ? [] : [{sessionToken: []}],
        'x-access': route.config?.access,
        response: {...(schema?.response as object), default: PROBLEM_RESPONSE},
      },
    }),
    transformObject: documentObject => {
      const {openapiObject} = documentObject as {openapiObject: JsonObject};
      const schemas: JsonObject = {};
      const paths = extractNamedSchemas(openapiObject.paths, schemas);
      return {
        ...openapiObject,
        paths,
        components: {...(openapiObject.components as object), schemas},
      } as JsonObject;
    },
  });
}
