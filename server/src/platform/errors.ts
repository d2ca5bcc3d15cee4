import { messagesByField, type ErrorBody } from '@muster/contract';
import type { z } from 'zod';

/** A refusal whose message is meant for the caller. */
export class Refusal extends Error {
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
  new Refusal(400, 'invalid', message, field ? { fields: { [field]: message } } : {});
export const notSignedIn = (message = 'Sign in to continue.', code = 'signedOut') => new Refusal(401, code, message);
export const forbidden = (message: string, code = 'forbidden') => new Refusal(403, code, message);
export const notFound = (what: string) =>
  new Refusal(404, 'notFound', `This ${what} does not exist, or you do not have access to it.`);
export const conflict = (message: string, code = 'conflict') => new Refusal(409, code, message);
export const tooLarge = (message: string) => new Refusal(413, 'tooLarge', message);
export const tooMany = (message: string, retryAfterSeconds: number) =>
  new Refusal(429, 'tooMany', message, { retryAfterSeconds });
export const serverFault = () => new Refusal(500, 'serverFault', 'Something went wrong on the server. Try again.');

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields = messagesByField(parsed.error);
  const [field, message] = Object.entries(fields).at(-1) ?? [];
  throw new Refusal(400, 'invalid', field ? `${field}: ${message}` : `${message}`, { fields });
}

/** A problem that the operator can fix, printed as one line without a stack. */
export class OperatorError extends Error {}
