import pg from 'pg';
import { OperatorError } from '../errors';

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const READ_ONLY = '25006';
const NO_PRIVILEGE = '42501';
/** The statement is missing, is there already, or was prepared for an earlier release's tables. */
const FOREIGN_STATEMENT = ['26000', '42P05', '0A000'];

const hasCode = (error: unknown, codes: string[]) =>
  error instanceof pg.DatabaseError && codes.includes(error.code ?? '');

/** The loser of a race to create a record can run again, and finds the winner's. */
export const isLostRace = (error: unknown) => hasCode(error, [DEADLOCK, UNIQUE_VIOLATION]);

/** A pooler in transaction mode has handed over another connection than the one that prepared the statement. */
export const isForeignStatement = (error: unknown) => hasCode(error, FOREIGN_STATEMENT);

/** The connection went silent or dropped, or a fail-over has left it on a standby. */
export const isBadConnection = (error: unknown) => !(error instanceof pg.DatabaseError) || error.code === READ_ONLY;

function adviceFor({ code = '', message }: NodeJS.ErrnoException): string {
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return ' Add sslrootcert=FILE to name its authority, or sslmode=no-verify to encrypt without checking it.';
  }
  if (message.includes('does not support SSL')) return ' Turn TLS on there, or use sslmode=disable.';
  if (/no encryption|SSL (off|required)/.test(message)) return ' If it requires TLS, add sslmode=verify-full.';
  return '';
}

export const explainConnectionError = (error: NodeJS.ErrnoException) =>
  new OperatorError(
    `Cannot use the database at MUSTER_DATABASE_URL: ${error.message || error.code}.${adviceFor(error)}`,
  );

export const explainMigrationError = (error: Error) =>
  hasCode(error, [NO_PRIVILEGE])
    ? new OperatorError(
        `The role in MUSTER_DATABASE_URL lacks rights (${error.message}). Make it the owner: ALTER DATABASE name OWNER TO role.`,
      )
    : error;
