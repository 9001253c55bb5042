import {queryRow, type Database} from '../db/query.ts';
import {decryptCredentials} from './credentialEncryption.ts';
import type {ProcessorCredentials} from './credentials.ts';
import type {PaymentProcessor} from './paymentProcessor.ts';

export type ProcessorFactory = (
  credentials: ProcessorCredentials,
) => PaymentProcessor;

export interface ProcessorRegistry {
  getProcessor(db: Database, accountId: string): Promise<PaymentProcessor>;
  /** For credentials that are not stored yet. */
  createProcessor: ProcessorFactory;
}

/**
 * Reads the account on every call, so that changed credentials apply at once on
 * all instances, and reuses the adapter and its connections while they are unchanged.
 */
export function createProcessorRegistry(
  createProcessor: ProcessorFactory,
  credentialsKey: Buffer,
): ProcessorRegistry {
  const processorsByCredentials = new Map<string, PaymentProcessor>();
  return {
    createProcessor,
    async getProcessor(db, accountId) {
      const {encryptedCredentials} = await queryRow<{
        encryptedCredentials: string;
      }>(
        db,
        'SELECT encrypted_credentials FROM processor_accounts WHERE id = $1',
        [accountId],
      );
      let processor = processorsByCredentials.get(encryptedCredentials);
      if (!processor) {
        processor = createProcessor(
          decryptCredentials(encryptedCredentials, credentialsKey),
        );
        processorsByCredentials.set(encryptedCredentials, processor);
      }
      return processor;
    },
  };
}
