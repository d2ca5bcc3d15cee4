import { messagesByField, type ErrorBody } from '@muster/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** A refusal whose message is meant for the caller. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fields?: Record<string, string>; retryAfterSeconds?: number; details?: object } = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { ...this.extra.details, code: this.code, message: this.message, fields: this.extra.fields };
  }
}

export const invalid = (message: string, field?: string) =>
  new ApiError(400, 'invalid', message, field ? { fields: { [field]: message } } : {});
export const notSignedIn = (message = 'Sign in to continue.', code = 'signedOut') => new ApiError(401, code, message);
export const forbidden = (message: string, code = 'forbidden') => new ApiError(403, code, message);
export const notFound = (what: string) =>
  new ApiError(404, 'notFound', `This ${what} does not exist, or you do not have access to it.`);
export const conflict = (message: string, code = 'conflict') => new ApiError(409, code, message);
export const tooLarge = (message: string) => new ApiError(413, 'tooLarge', message);
export const tooMany = (message: string, retryAfterSeconds: number) =>
  new ApiError(429, 'tooMany', message, { retryAfterSeconds });

/** The codes of a full disk in Node, SQLite and PostgreSQL. */
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** What the caller is told of an error. One that is not a refusal is logged, with `where` it happened. */
export function toApiError(error: unknown, log: Logger, where: object): ApiError {
  if (error instanceof ApiError) return error;
  log.error({ err: error, ...where }, 'request failed');
  return DISK_FULL.includes((error as NodeJS.ErrnoException).code ?? '')
    ? new ApiError(
        507,
        'serverFault',
        'The server is out of disk space, so nothing was saved. Tell your administrator.',
      )
    : new ApiError(500, 'serverFault', 'Something went wrong on the server. Try again.');
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields = messagesByField(parsed.error);
  const [field, message] = Object.entries(fields).at(-1) ?? [];
  throw new ApiError(400, 'invalid', field ? `${field}: ${message}` : `${message}`, { fields });
}

/** A problem that the operator can fix, printed as one line without a stack. */
export class OperatorError extends Error {}
