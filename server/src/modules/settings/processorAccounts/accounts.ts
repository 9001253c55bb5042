import type {Context} from '../../../context.ts';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import {
  decryptCredentials,
  encryptCredentials,
} from '../../../processors/credentialEncryption.ts';
import type {ProcessorCredentials} from '../../../processors/credentials.ts';
import {
  ProcessorError,
  type PaymentProcessor,
} from '../../../processors/paymentProcessor.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {rejectIfReferenced} from '../rejectIfReferenced.ts';
import {
  deleteAccount,
  findAccount,
  insertAccount,
  updateAccount,
} from './queries.ts';
import type {
  Connection,
  NewProcessorAccount,
  PairingRequest,
  ProcessorAccount,
  ProcessorAccountChange,
} from './schemas.ts';

async function getAccount({pool}: Context, actor: Actor, accountId: string) {
  return requireFound(
    await findAccount(pool, actor.orgId, accountId),
    'accountId',
  );
}

function isSandbox(credentials: ProcessorCredentials): boolean {
  return credentials.psp === 'stripe'
    ? !/^[sr]k_live_/.test(credentials.secretKey)
    : credentials.environment === 'sandbox';
}

async function probeProcessor(
  processor: PaymentProcessor,
): Promise<Omit<Connection, 'isSandbox'>> {
  try {
    return {status: 'connected', readers: await processor.listReaders()};
  } catch (error) {
    if (!(error instanceof ProcessorError)) {
      throw error;
    }
    return {
      status: error.isAuthenticationFailure ? 'rejected' : 'failed',
      readers: [],
    };
  }
}

/** The stored credentials may be taking payments, so only working ones replace them. */
async function assertUsableReplacement(
  {processors}: Context,
  account: ProcessorAccount,
  credentials: ProcessorCredentials,
): Promise<void> {
  if (credentials.psp !== account.psp) {
    throw new ProblemError(
      'invalid_request',
      `credentials.psp must remain ${account.psp}.`,
      {field: 'credentials.psp'},
    );
  }
  const {status} = await probeProcessor(
    processors.createProcessor(credentials),
  );
  if (status !== 'connected') {
    throw new ProblemError(
      'connection_failed',
      `The connection test with the new credentials has status ${status}.`,
    );
  }
}

export function createAccount(
  {pool, settings}: Context,
  actor: Actor,
  {name, credentials}: NewProcessorAccount,
) {
  const account = {name, psp: credentials.psp};
  const ciphertext = encryptCredentials(credentials, settings.credentialsKey);
  return changeSettings(
    pool,
    actor,
    'processor_account_created',
    async transaction => ({
      ...(await insertAccount(transaction, actor.orgId, account, ciphertext)),
      ...account,
    }),
  );
}

export async function editAccount(
  context: Context,
  actor: Actor,
  accountId: string,
  {name, credentials}: ProcessorAccountChange,
) {
  const account = await getAccount(context, actor, accountId);
  if (credentials) {
    await assertUsableReplacement(context, account, credentials);
  }
  const ciphertext =
    credentials &&
    encryptCredentials(credentials, context.settings.credentialsKey);
  await changeSettings(
    context.pool,
    actor,
    'processor_account_updated',
    async transaction => {
      await updateAccount(transaction, accountId, name, ciphertext);
      return {accountId, name, hasNewCredentials: credentials !== undefined};
    },
  );
}

export function removeAccount(
  {pool}: Context,
  actor: Actor,
  accountId: string,
) {
  return changeSettings(
    pool,
    actor,
    'processor_account_deleted',
    async transaction =>
      requireFound(
        await deleteAccount(transaction, actor.orgId, accountId),
        'accountId',
      ),
  ).catch(rejectIfReferenced);
}

export async function testConnection(
  context: Context,
  actor: Actor,
  accountId: string,
): Promise<Connection> {
  const {pool, processors, settings} = context;
  const {encryptedCredentials} = await getAccount(context, actor, accountId);
  const credentials = decryptCredentials(
    encryptedCredentials,
    settings.credentialsKey,
  );
  const processor = await processors.getProcessor(pool, accountId);
  return {
    ...(await probeProcessor(processor)),
    isSandbox: isSandbox(credentials),
  };
}

export async function pairReader(
  context: Context,
  actor: Actor,
  accountId: string,
  request: PairingRequest,
) {
  const {pool, processors} = context;
  await getAccount(context, actor, accountId);
  const processor = await processors.getProcessor(pool, accountId);
  const pairing = await processor.pairReader(request);
  if (pairing.status === 'failed') {
    throw new ProblemError('pairing_failed', pairing.failureMessage, {
      field: 'pairingCode',
    });
  }
  // The reader is stored at the processor, so the audit entry is the only write.
  await changeSettings(pool, actor, 'reader_paired', async () => ({
    accountId,
    name: request.label,
    status: pairing.status,
  }));
  return {
    deviceCode:
      pairing.status === 'awaiting_device' ? pairing.deviceCode : null,
  };
}
