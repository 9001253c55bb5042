import {Ajv, type Options} from 'ajv';
import addFormats from 'ajv-formats';
import addKeywords from 'ajv-keywords';
import type {FastifyInstance} from 'fastify';
import {ProblemError} from '../http/problem.ts';

const MAX_NESTING_DEPTH = 8;

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /(?![\t\n\r])\p{Cc}|\p{Cs}/u;

function createAjv(options: Options): Ajv {
  const ajv = new Ajv({useDefaults: true, ...options});
  addFormats.default(ajv);
  addKeywords.default(ajv, 'transform');
  return ajv;
}

function assertStorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    const field = path.join('.');
    throw new ProblemError(
      'invalid_request',
      `${field} must not contain control characters or invalid Unicode.`,
      {field},
    );
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return;
  }
  if (path.length >= MAX_NESTING_DEPTH) {
    const field = path.join('.');
    throw new ProblemError(
      'invalid_request',
      `${field} is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
      {field},
    );
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(child, [...path, key]);
  }
}

export function registerValidation(app: FastifyInstance): void {
  // Coercion in a body would turn a null stock (unlimited) into 0 (sold out).
  const bodyAjv = createAjv({coerceTypes: false});
  const stringAjv = createAjv({coerceTypes: true});
  app.setValidatorCompiler(({schema, httpPart}) =>
    httpPart === 'body'
      ? bodyAjv.compile(schema)
      : // Ajv coerces "1e999" to Infinity and skips its limits. The second pass refuses it.
        stringAjv.compile({allOf: [schema, schema]}),
  );

  app.addHook('preValidation', async request => {
    assertStorable(request.query, []);
    assertStorable(request.params, []);
    if (request.routeOptions.schema?.body) {
      assertStorable(request.body, []);
    }
  });
}
