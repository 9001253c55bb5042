import {randomUUID} from 'node:crypto';
import {
  executeStatement,
  queryOptionalRow,
  runTransaction,
  type Database,
  type Transaction,
} from '../../src/db/query.ts';
import {ProblemError} from '../../src/http/problem.ts';
import {createAuthSession} from '../../src/modules/auth/authSessions.ts';
import type {Role} from '../../src/modules/auth/permissions.ts';
import {issueVoucher} from '../../src/modules/vouchers/vouchers.ts';
import {
  PROCESSOR_NAMES,
  type ProcessorName,
} from '../../src/processors/paymentProcessor.ts';
import {
  insertMembership,
  insertOrganization,
  insertProcessorAccount,
  insertUser,
} from '../database/insertRows.ts';
import type {DevContext} from '../devContext.ts';
import {createEvent, type CreatedEvent} from './createEvent.ts';
import {getMerchant} from './merchants.ts';
import type {ScenarioDefinition} from './schemas.ts';

const ACCOUNT_NAMES: Record<ProcessorName, string> = {
  stripe: 'Stripe Terminal',
  square: 'Square Terminal',
  paypal: 'PayPal In-Person',
};

export interface Login {
  userId: string;
  email: string;
  password: string;
  /** A signed-in session, for calling the API directly. */
  token: string;
}

export interface ScenarioEvent extends CreatedEvent {
  psp: ProcessorName;
  merchantName: string;
  readers: {id: string; label: string}[];
}

export interface Scenario {
  organizationId: string;
  events: ScenarioEvent[];
  voucherCodes: string[];
  logins: Partial<Record<Role, Login>>;
}

/** Creates a user with a random address and password, and no membership. */
export async function createLogin(db: Database, name: string): Promise<Login> {
  const email = `${name}-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const userId = await insertUser(db, email, password);
  return {userId, email, password, token: await createAuthSession(db, userId)};
}

async function getUserId(db: Database, email: string): Promise<string> {
  const user = await queryOptionalRow<{id: string}>(
    db,
    'SELECT id FROM users WHERE email = $1',
    [email],
  );
  if (!user) {
    throw new ProblemError(
      'invalid_request',
      `No user has the email ${email}.`,
    );
  }
  return user.id;
}

async function createEvents(
  {fakes, settings}: DevContext,
  transaction: Transaction,
  orgId: string,
  {events = [{}]}: ScenarioDefinition,
): Promise<ScenarioEvent[]> {
  const accountIds: Partial<Record<ProcessorName, string>> = {};
  const createdEvents = [];
  for (const {psp = 'stripe', ...definition} of events) {
    const {name, credentials, readers} = getMerchant(fakes, orgId, psp);
    const accountId = (accountIds[psp] ??= await insertProcessorAccount(
      transaction,
      orgId,
      {name: ACCOUNT_NAMES[psp], credentials},
      settings.credentialsKey,
    ));
    const event = await createEvent(transaction, accountId, definition);
    createdEvents.push({...event, psp, merchantName: name, readers});
  }
  return createdEvents;
}

async function addStaff(
  transaction: Transaction,
  orgId: string,
  {roles = ['full_admin'], members = []}: ScenarioDefinition,
): Promise<Scenario['logins']> {
  for (const {email, role} of members) {
    const userId = await getUserId(transaction, email);
    await insertMembership(transaction, userId, orgId, role);
  }
  const logins: Scenario['logins'] = {};
  for (const role of roles) {
    const login = await createLogin(transaction, role.replace('_', '-'));
    await insertMembership(transaction, login.userId, orgId, role);
    logins[role] = login;
  }
  return logins;
}

/** Creates an organization that shares no row and no fake merchant with any other. */
export function createScenario(
  context: DevContext,
  definition: ScenarioDefinition,
): Promise<Scenario> {
  const {
    organizationName = 'Test Events',
    currency = 'USD',
    readerLabels = ['North Door reader'],
    settings = {},
    voucherAmountsCents = [],
  } = definition;

  return runTransaction(context.pool, async transaction => {
    const orgId = await insertOrganization(transaction, organizationName);
    await executeStatement(
      transaction,
      'UPDATE organizations SET currency = $2 WHERE id = $1',
      [orgId, currency],
    );
    for (const psp of PROCESSOR_NAMES) {
      getMerchant(context.fakes, orgId, psp, readerLabels).configure(settings);
    }
    const voucherCodes = [];
    for (const amountCents of voucherAmountsCents) {
      const entry = {amountCents, orderId: null, createdBy: 'dev@example.com'};
      voucherCodes.push((await issueVoucher(transaction, orgId, entry)).code);
    }
    return {
      organizationId: orgId,
      events: await createEvents(context, transaction, orgId, definition),
      voucherCodes,
      logins: await addStaff(transaction, orgId, definition),
    };
  });
}
