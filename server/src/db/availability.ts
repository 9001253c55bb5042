import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

/** These fail with other codes too: a stopped server's Unix socket gives ENOENT. */
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

/** True when the same request may succeed once the database is reachable or less busy. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const {code = '', syscall = ''} = error;
  return error instanceof pg.DatabaseError
    ? UNAVAILABLE_SQLSTATE.test(code)
    : SOCKET_ERROR_CODES.includes(code) ||
        CONNECTION_SYSCALLS.includes(syscall) ||
        CONNECTION_ERROR_MESSAGE.test(error.message);
}
