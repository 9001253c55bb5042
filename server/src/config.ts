import {isIP} from 'node:net';
import envSchema from 'env-schema';
import {Type, type Static, type TObject} from 'typebox';
import {StartupError} from './startupError.ts';

// Each description completes the sentence "Set it to ...".
const ConfigSchema = Type.Object({
  DATABASE_URL: Type.String({
    pattern: '^postgres(ql)?://',
    description: 'a URL such as postgres://user:password@host:5432/foyer',
  }),
  DATABASE_POOL_SIZE: Type.Integer({
    minimum: 2,
    default: 20,
    description: 'an integer of at least 2',
  }),
  CREDENTIALS_KEY: Type.String({
    pattern: '^[A-Za-z0-9+/]{43}=$',
    description: '32 random bytes in base64 (openssl rand -base64 32)',
  }),
  SMTP_URL: Type.String({
    pattern: '^smtps?://',
    description: 'a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: Type.String({
    pattern: '@',
    description: 'a sender such as Box Office <tickets@example.com>',
  }),
  HOST: Type.String({default: '127.0.0.1'}),
  PORT: Type.Integer({
    minimum: 0,
    maximum: 65535,
    default: 3000,
    description: 'an integer from 0 to 65535',
  }),
  TRUSTED_PROXIES: Type.Optional(
    Type.String({
      format: 'address-list',
      description: 'IP addresses or CIDR ranges, separated by commas',
    }),
  ),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {
    default: 'info',
    description: 'debug, info, warn, error or silent',
  }),
});

const DatabaseConfigSchema = Type.Pick(ConfigSchema, [
  'DATABASE_URL',
  'LOG_LEVEL',
]);

export type Config = Static<typeof ConfigSchema>;

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = 1] =
    /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text.trim()) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefixLength) <= (version === 4 ? 32 : 128);
}

interface ValidationError {
  instancePath: string;
  params: {missingProperty?: string};
}

/** Leaves the value out, since it may be a secret. */
function describeError({instancePath, params}: ValidationError): string {
  const name = (params.missingProperty ??
    instancePath.slice(1)) as keyof Config;
  const {description} = ConfigSchema.properties[name] as {description?: string};
  return `${name} is ${params.missingProperty ? 'missing' : 'invalid'}. Set it to ${description}.`;
}

function readVariables<Schema extends TObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Static<Schema> {
  const nonEmptyVariables = Object.entries(environment).filter(
    ([, value]) => value,
  );
  try {
    return envSchema({
      schema,
      data: Object.fromEntries(nonEmptyVariables),
      env: false,
      ajv: {
        customOptions: ajv =>
          ajv.addFormat('address-list', text =>
            text.split(',').every(isAddressRange),
          ),
      },
    });
  } catch (error) {
    const {errors} = error as {errors?: ValidationError[]};
    throw errors
      ? new StartupError(errors.map(describeError).join('\n'))
      : error;
  }
}

/** Throws a `StartupError` that names each missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return readVariables(ConfigSchema, environment);
}

/** For commands that only use the database. */
export function loadDatabaseConfig(environment: NodeJS.ProcessEnv) {
  return readVariables(DatabaseConfigSchema, environment);
}
