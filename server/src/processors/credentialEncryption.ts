import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {ProcessorCredentials} from './credentials.ts';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns base64 of the initialization vector, authentication tag and ciphertext. */
export function encryptCredentials(
  credentials: ProcessorCredentials,
  key: Buffer,
): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([
    cipher.update(JSON.stringify(credentials)),
    cipher.final(),
  ]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString(
    'base64',
  );
}

export function decryptCredentials(
  encryptedCredentials: string,
  key: Buffer,
): ProcessorCredentials {
  const bytes = Buffer.from(encryptedCredentials, 'base64');
  const ciphertextOffset = IV_LENGTH + TAG_LENGTH;
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    bytes.subarray(0, IV_LENGTH),
  );
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, ciphertextOffset));
  const plaintext = Buffer.concat([
    decipher.update(bytes.subarray(ciphertextOffset)),
    decipher.final(),
  ]);
  return JSON.parse(plaintext.toString());
}
