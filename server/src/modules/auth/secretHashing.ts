import {hash, verify} from '@node-rs/argon2';

/** Hashes a password or a sign-in code with argon2id, the library's default. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

/** Takes as long for a missing `secretHash`, so that timing reveals no account. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (!secretHash) {
    await hash(secret);
    return false;
  }
  return verify(secretHash, secret);
}
