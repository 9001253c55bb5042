import {describe, expect, onTestFinished, test} from 'vitest';
import {buildApp} from '../../src/app.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function resolveClientAddress(trustedProxies?: string) {
  const app = await buildApp(server.context, {trustedProxies});
  onTestFinished(() => app.close());
  app.get('/address', async request => request.ip);
  const response = await app.inject({
    url: '/address',
    headers: {'x-forwarded-for': '203.0.113.7'},
  });
  return response.body;
}

describe('HTTP settings', () => {
  test('responses carry security headers', async () => {
    const {headers} = await server.app.inject('/health');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  test('a body above 512 KiB is refused', async () => {
    const response = await server
      .createClient()
      .post('/auth/sign-in', {email: 'a'.repeat(512 * 1024)});

    expect(response).toMatchObject({
      status: 413,
      body: {code: 'request_too_large'},
    });
  });

  test('X-Forwarded-For is ignored by default', async () => {
    expect(await resolveClientAddress()).toBe('127.0.0.1');
  });

  test('X-Forwarded-For is read from a trusted proxy', async () => {
    expect(await resolveClientAddress('10.0.0.0/8, 127.0.0.1')).toBe(
      '203.0.113.7',
    );
  });

  test('the API reference serves the OpenAPI document', async () => {
    const response = await server.app.inject('/docs/json');

    expect(response.json().paths).toHaveProperty(['/auth/sign-in']);
  });
});
