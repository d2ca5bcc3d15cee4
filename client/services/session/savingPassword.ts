import { ApiError } from '@/services/http/errors';

/** Whether this refusal says that an earlier try, whose answer was lost, saved the password. */
export const wasSavedBefore = (error: unknown) => error instanceof ApiError && 'isSaved' in error.body;

/** A request that got no answer may still have been carried out. */
export function explainLostAnswer(error: unknown): never {
  if (!(error instanceof ApiError && ['noConnection', 'timeout'].includes(error.code))) throw error;
  const message = 'No answer came, so the new password may already be saved. Keep it as it is, and save again.';
  throw new ApiError({ code: error.code, message });
}
