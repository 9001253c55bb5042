import {queryOptionalRow, type Database} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {
  consumeAttempt,
  releaseAttempt,
  type RateLimit,
} from '../../http/rateLimit.ts';
import {createAuthSession} from './authSessions.ts';
import type {SignInRequest} from './schemas.ts';
import {verifySecret} from './secretHashing.ts';
import {redeemSignInCode} from './signInCodes.ts';

/** Separate from the code limits, so that a locked password leaves sign-in by code open. */
const PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'password_failure',
  maxAttempts: 10,
  windowSeconds: 15 * 60,
};

/** Returns the user's id, or undefined when `password` is not accepted. */
async function verifyPassword(
  db: Database,
  email: string,
  password: string,
): Promise<string | undefined> {
  await consumeAttempt(db, PASSWORD_FAILURE_LIMIT, email);
  const user = await queryOptionalRow<{
    id: string;
    passwordHash: string | null;
  }>(db, 'SELECT id, password_hash FROM users WHERE email = $1', [email]);
  if (!(await verifySecret(user?.passwordHash, password))) {
    return undefined;
  }
  await releaseAttempt(db, PASSWORD_FAILURE_LIMIT, email);
  return user?.id;
}

/** Returns the user's id, or undefined when the credentials are not accepted. */
export function verifyCredentials(
  db: Database,
  {email, password, signInCode}: SignInRequest,
): Promise<string | undefined> {
  if (password !== undefined && signInCode === undefined) {
    return verifyPassword(db, email, password);
  }
  if (signInCode !== undefined && password === undefined) {
    return redeemSignInCode(db, email, signInCode.replace(/\D/g, ''));
  }
  throw new ProblemError(
    'invalid_request',
    'Exactly one of password and signInCode is required.',
    {field: 'password'},
  );
}

/** Returns a new session token. */
export async function signIn(
  db: Database,
  request: SignInRequest,
): Promise<string> {
  const userId = await verifyCredentials(db, request);
  if (!userId) {
    throw new ProblemError(
      'sign_in_failed',
      'The email does not match the password or signInCode.',
    );
  }
  return createAuthSession(db, userId);
}
