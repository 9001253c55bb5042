import {expect, test} from 'vitest';
import {buildApp} from '../../src/app.ts';
import {createLogger} from '../../src/logger.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

test('the log names the route but no query string, body or credential', async () => {
  const lines = [];
  const logger = createLogger('info', {write: line => lines.push(line)});
  const app = await buildApp({...server.context, logger});

  await app.inject({
    method: 'POST',
    url: '/auth/sign-in?note=private-query',
    headers: {authorization: 'Bearer private-token'},
    payload: {email: 'private@example.com', password: 'private-password'},
  });

  expect(lines.join()).toContain('/auth/sign-in');
  expect(lines.join()).not.toContain('private');
});
