import type { ErrorBody } from '@muster/contract';

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    /** The whole answer, which for some refusals holds more than the standard fields. */
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return ['noConnection', 'timeout', 'serverFault', 'tooMany'].includes(this.code);
  }
}

export const noConnection = () => new ApiError({ code: 'noConnection', message: 'No connection' });
export const timedOut = () => new ApiError({ code: 'timeout', message: 'The server took too long to answer.' });

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
