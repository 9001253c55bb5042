import {beforeAll, expect, test} from 'vitest';
import {useTestServer} from '../support/testServer.ts';
import {listBadValues} from './badValues.ts';
import {listFields, OPERATIONS} from './openApi.ts';
import {createValidRequest, listVariants} from './validRequests.ts';

const server = useTestServer();

/** Stands in a request for text that is inserted after encoding. */
const PLACEHOLDER = 'BAD_VALUE_PLACEHOLDER';

// Failed attempts are counted on purpose, in rate_limits and sign_in_codes.
beforeAll(() =>
  server.pool.query(`
    CREATE SCHEMA test;
    CREATE UNLOGGED TABLE test.changes (table_name text, row_text text, count_change int);
    CREATE FUNCTION test.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO test.changes VALUES (TG_TABLE_NAME, OLD::text, -1), (TG_TABLE_NAME, NEW::text, 1);
        RETURN NULL;
      END
    $$;
    DO $$ DECLARE name text; BEGIN
      FOR name IN
        SELECT schemaname || '.' || tablename FROM pg_tables
        WHERE schemaname IN ('public', 'graphile_worker')
          AND tablename NOT IN ('rate_limits', 'sign_in_codes')
      LOOP
        EXECUTE format('CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %s
          FOR EACH ROW EXECUTE FUNCTION test.record_change()', name);
      END LOOP;
    END $$`),
);

/** Returns the tables whose rows differ since the last call, and resets the rate limits. */
async function takeChangedTables() {
  const rows = await server.query(
    `WITH limits AS (DELETE FROM rate_limits), changes AS (DELETE FROM test.changes RETURNING *)
     SELECT DISTINCT table_name FROM changes WHERE row_text IS NOT NULL
     GROUP BY table_name, row_text HAVING sum(count_change) <> 0`,
  );
  return rows.map(row => row.tableName);
}

async function prepareRequest(operation, variant) {
  const request = await createValidRequest(server, operation, variant);
  await takeChangedTables();
  return request;
}

const getAtKeys = (root, keys) => keys.reduce((node, key) => node?.[key], root);

function replaceAtKeys(node, [key, ...otherKeys], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = typeof key === 'number' ? [...(node ?? [])] : {...node};
  copy[key] = replaceAtKeys(copy[key], otherKeys, replacement);
  return copy;
}

/** Sends `request` with `badValue` in place of its placeholder. */
async function sendRequest(operation, request, badValue = '') {
  const {method, pathTemplate, contentType} = operation;
  const insertBadValue = text =>
    text.replace(new RegExp(`"?${PLACEHOLDER}"?`), () => badValue);
  const query = Object.entries(request.query).filter(
    ([, value]) => value !== undefined,
  );
  const path = pathTemplate.replace(/{(\w+)}/g, (_, key) => request.path[key]);
  const body =
    contentType === 'application/json'
      ? JSON.stringify(request.body)
      : request.body;
  const headers = Object.entries(request.header).map(([name, value]) => [
    name,
    insertBadValue(value),
  ]);

  const response = await server.app.inject({
    method,
    url: insertBadValue(`${path}?${new URLSearchParams(query)}`),
    headers: {
      ...Object.fromEntries(headers),
      authorization: `Bearer ${request.token}`,
      ...(contentType && {'content-type': contentType}),
    },
    payload: body && insertBadValue(body),
  });
  return {
    status: response.statusCode,
    text: response.body,
    changedTables: await takeChangedTables(),
  };
}

/** Replaces one field at a time. An accepted write is followed by a new valid request. */
async function listDefects(operation, variant) {
  const defects = [];
  let request = await prepareRequest(operation, variant);
  for (const [part, partSchema] of Object.entries(operation.schemas)) {
    for (const field of listFields(partSchema)) {
      const keys = [part, ...field.keys];
      const validValue = getAtKeys(request, keys);
      for (const badValue of listBadValues(part, field, validValue)) {
        const {status, changedTables} = await sendRequest(
          operation,
          replaceAtKeys(request, keys, PLACEHOLDER),
          badValue,
        );
        const hasChanges = changedTables.length > 0;
        if (status >= 500 || (status >= 400 && hasChanges)) {
          defects.push(
            `${keys.join('.')} = ${badValue.slice(0, 40)}: ${status} ${changedTables}`,
          );
        }
        if (hasChanges) {
          request = await prepareRequest(operation, variant);
        }
      }
    }
  }
  return defects;
}

const CASES = OPERATIONS.flatMap(operation =>
  listVariants(operation.operationId).map(variant => [
    operation.operationId,
    operation,
    variant,
  ]),
);

test.each(CASES)(
  '%s accepts the request from which the bad ones derive',
  async (_operationId, operation, variant) => {
    const request = await prepareRequest(operation, variant);

    const {status, text} = await sendRequest(operation, request);

    expect(status, text).toBeLessThan(300);
  },
);

test.each(CASES)(
  '%s gives no 5xx for bad input, and changes nothing when it refuses',
  async (_operationId, operation, variant) => {
    expect(await listDefects(operation, variant)).toEqual([]);
  },
);

test('a write is seen as a change', async () => {
  const operation = OPERATIONS.find(
    ({operationId}) => operationId === 'createGuest',
  );
  const request = await prepareRequest(operation, {});

  const {changedTables} = await sendRequest(operation, request);

  expect(changedTables).toContain('guests');
});
