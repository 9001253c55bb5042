import {createHash} from 'node:crypto';

/** Returns 43 characters for any `rowId`; Square's limit of 45 is the shortest. */
export function createIdempotencyKey(rowId: string, operation: string): string {
  return createHash('sha256')
    .update(`${operation}:${rowId}`)
    .digest('base64url');
}
