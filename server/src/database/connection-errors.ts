import { QueryRunnerAlreadyReleasedError } from 'typeorm';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// SQLSTATE class 08 is a connection exception, 57P0x a shutdown, 53300 too many connections.
const UNAVAILABLE_SQLSTATE = /^(08|57P0|53300)/;
// The pg driver reports these without a code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isQueryTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = getErrorCode(error);
  return (
    ('syscall' in error && error.syscall === 'connect') ||
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    isQueryTimeout(error) ||
    // TypeORM throws this when the connection was lost between two queries of a transaction.
    error instanceof QueryRunnerAlreadyReleasedError
  );
}

const REMEDIES_BY_SQLSTATE: Record<string, string> = {
  '28000': 'Create the role (createuser --createdb NAME), or name another in DATABASE_URL.',
  '28P01': 'Correct the user and password in DATABASE_URL.',
  '3D000': 'Create the database (createdb NAME), or name another in DATABASE_URL.',
  '42501': 'Grant the privilege (ALTER ROLE NAME CREATEDB), or name another role in DATABASE_URL.',
};

/** Rethrows a failure to open the database as one line that says what to do. */
export function throwStartupError(error: Error): never {
  const remedy = REMEDIES_BY_SQLSTATE[getErrorCode(error)] ?? 'Check DATABASE_URL.';
  const message = isConnectionError(error)
    ? `PostgreSQL is unreachable (${error.message || getErrorCode(error)}). Start it, or set DATABASE_URL to its address.`
    : `Cannot open the database: ${error.message}. ${remedy}`;
  throw new Error(message, { cause: error });
}
