import envSchema from 'env-schema';
import {Type, type Static} from 'typebox';

const ConfigSchema = Type.Object({
  DATABASE_URL: Type.String({minLength: 1}),
  DATABASE_POOL_SIZE: Type.Integer({minimum: 2, default: 20}),
  /** 32 random bytes in base64. */
  CREDENTIALS_KEY: Type.String({pattern: '^[A-Za-z0-9+/]{43}=$'}),
  SMTP_URL: Type.String({pattern: '^smtps?://'}),
  MAIL_FROM: Type.String({pattern: '@'}),
  HOST: Type.String({default: '127.0.0.1'}),
  PORT: Type.Integer({minimum: 0, maximum: 65535, default: 3000}),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {
    default: 'info',
  }),
});

export type Config = Static<typeof ConfigSchema>;

/** Throws an error that names each missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return envSchema<Config>({
    schema: ConfigSchema,
    data: environment,
    env: false,
  });
}
