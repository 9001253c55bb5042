import {describe, expect, test} from 'vitest';
import {loadConfig} from '../../src/config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/foyer',
  CREDENTIALS_KEY: Buffer.alloc(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'tickets@example.com',
};

describe('loadConfig', () => {
  test('listens on loopback and trusts no proxy by default', () => {
    const {HOST, TRUSTED_PROXIES} = loadConfig(ENVIRONMENT);

    expect([HOST, TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
  });

  test.each(Object.keys(ENVIRONMENT))(
    'reports an empty %s as missing',
    name => {
      expect(() => loadConfig({...ENVIRONMENT, [name]: ''})).toThrow(
        `${name} is missing. Set it to`,
      );
    },
  );

  test.each([
    ['DATABASE_URL', 'localhost/foyer'],
    ['PORT', 'eighty'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ])('reports %s=%s as invalid', (name, value) => {
    expect(() => loadConfig({...ENVIRONMENT, [name]: value})).toThrow(
      `${name} is invalid. Set it to`,
    );
  });

  test('leaves an invalid secret out of the message', () => {
    expect(() =>
      loadConfig({...ENVIRONMENT, CREDENTIALS_KEY: 'hunter2'}),
    ).toThrow(/^CREDENTIALS_KEY(?!.*hunter2)/s);
  });

  test('accepts a list of proxy addresses and ranges', () => {
    const TRUSTED_PROXIES = '127.0.0.1, 10.0.0.0/8,::1';

    expect(loadConfig({...ENVIRONMENT, TRUSTED_PROXIES})).toMatchObject({
      TRUSTED_PROXIES,
    });
  });
});
