import {parseArgs} from 'node:util';
import {Value} from 'typebox/value';
import {assertDatabaseMigrated} from '../db/startupChecks.ts';
import {Email} from '../http/schemaTypes.ts';
import {
  createOrganization,
  type NewOrganization,
} from '../modules/settings/createOrganization.ts';
import {StartupError} from '../startupError.ts';
import {runDatabaseCommand} from './runDatabaseCommand.ts';

const USAGE =
  'Usage: npm run create-organization -- --name "Nova Live" --email dana@example.com [--currency USD]';

function createUsageError(reason: string): StartupError {
  return new StartupError(`${reason}\n${USAGE}`);
}

function hasTwoDecimals(currency: string): boolean {
  return (
    Intl.supportedValuesOf('currency').includes(currency) &&
    new Intl.NumberFormat('en', {style: 'currency', currency}).resolvedOptions()
      .maximumFractionDigits === 2
  );
}

function parseOptions() {
  try {
    return parseArgs({
      options: {
        name: {type: 'string', default: ''},
        email: {type: 'string', default: ''},
        currency: {type: 'string', default: 'USD'},
      },
    }).values;
  } catch (error) {
    throw createUsageError((error as Error).message);
  }
}

function readOrganization(): NewOrganization {
  const options = parseOptions();
  const name = options.name.trim();
  const email = options.email.trim().toLowerCase();
  const currency = options.currency.trim().toUpperCase();
  if (name.length === 0 || name.length > 100) {
    throw createUsageError('--name must have 1 to 100 characters.');
  }
  if (!Value.Check(Email, email)) {
    throw createUsageError("--email must be the Full Admin's e-mail address.");
  }
  if (!hasTwoDecimals(currency)) {
    throw createUsageError(
      '--currency must be the ISO 4217 code of a currency with two decimals.',
    );
  }
  return {name, email, currency};
}

await runDatabaseCommand(async ({pool}) => {
  const organization = readOrganization();
  await assertDatabaseMigrated(pool);
  const created = await createOrganization(pool, organization);
  if (!created) {
    throw new StartupError(
      `An organization named "${organization.name}" already exists.`,
    );
  }
  console.log(
    `Created ${organization.name} (${created.orgId}). Sign in at /admin.`,
  );
  console.log(`E-mail:   ${organization.email}`);
  console.log(
    created.password
      ? `Password: ${created.password}\nThe password is shown only now. Change it after signing in.`
      : 'This user already had an account, whose password is unchanged.',
  );
});
