const CONNECT_ERROR_CODES: unknown[] = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ENOTFOUND',
  'UND_ERR_CONNECT_TIMEOUT',
];

/** True when `error` or one of its causes shows that no connection was opened. */
export function isConnectError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && CONNECT_ERROR_CODES.includes(error.code)) ||
    isConnectError(error.cause)
  );
}

export function isAuthenticationStatus(statusCode?: number): boolean {
  return statusCode === 401 || statusCode === 403;
}

/** True for an HTTP status that a processor sends before it executes a request. */
export function isUnprocessedStatus(statusCode?: number): boolean {
  return isAuthenticationStatus(statusCode) || statusCode === 429;
}
