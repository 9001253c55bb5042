import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {isOutcomeUnknown} from '../api/apiError';

/**
 * Returns a function that passes `send` an idempotency key. The key is reused
 * for the same `requestName` until the server has given a definite answer.
 */
export function useIdempotentRequest() {
  const keysByName = useRef(new Map<string, string>()).current;

  return async function sendRequest<Result extends {error?: unknown}>(
    requestName: string,
    send: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const key = keysByName.get(requestName) ?? createUuid();
    keysByName.set(requestName, key);
    const result = await send(key);
    if (!isOutcomeUnknown(result.error)) {
      keysByName.delete(requestName);
    }
    return result;
  };
}
