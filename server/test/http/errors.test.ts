import {describe, expect, test} from 'vitest';
import {buildApp} from '../../src/app.ts';
import {createPool} from '../../src/db/pool.ts';
import {getDatabaseUrl} from '../../dev/database/localDatabase.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function postSignIn(payload, contentType = 'application/json') {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/sign-in',
    headers: {'content-type': contentType},
    payload,
  });
  return response.json();
}

describe('an error response', () => {
  test('is problem details', async () => {
    const {headers, body} = await server.createClient().get('/unknown');

    expect(headers['content-type']).toContain('application/problem+json');
    expect(body).toMatchObject({status: 404, code: 'not_found'});
  });

  test('names an unknown property', async () => {
    const body = JSON.stringify({email: 'a@example.com', pasword: 'x'});

    expect(await postSignIn(body)).toMatchObject({
      status: 400,
      field: 'pasword',
    });
  });

  test('refuses malformed JSON', async () => {
    expect((await postSignIn('{')).code).toBe('invalid_request');
  });

  test('refuses a body above the size limit', async () => {
    const body = JSON.stringify({password: 'x'.repeat(600_000)});

    expect((await postSignIn(body)).code).toBe('request_too_large');
  });

  test('hides the cause of an unexpected error', async () => {
    const app = await buildApp(server.context);
    app.get('/failure', () => Promise.reject(new Error('internal detail')));

    const response = await app.inject('/failure');

    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain('internal detail');
  });
});

describe('without a usable database', () => {
  async function getStatus(url) {
    const databaseUrl = getDatabaseUrl('foyer_test_missing');
    const pool = createPool(databaseUrl, 1, server.context.logger);
    const app = await buildApp({...server.context, pool});
    return (await app.inject(url)).statusCode;
  }

  test('the server is healthy', async () => {
    expect(await getStatus('/health')).toBe(200);
  });

  test('the server is not ready', async () => {
    expect(await getStatus('/ready')).toBe(503);
  });
});

test('the server is ready when the database answers', async () => {
  expect((await server.createClient().get('/ready')).status).toBe(200);
});
