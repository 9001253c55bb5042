import {createHash, randomBytes, randomInt} from 'node:crypto';

/** Uppercase letters and digits without I, O, 0 and 1, which are misread. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function generateCode(length: number): string {
  return Array.from({length}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Removes what people vary when typing a code: case, spaces and hyphens. */
export function normalizeCode(input: string): string {
  return input.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
}

/** 128 random bits. Uppercase hexadecimal fits a QR code's compact alphanumeric mode. */
export function generateToken(): string {
  return randomBytes(16).toString('hex').toUpperCase();
}

/** The stored form of a session token or an export link's token. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
