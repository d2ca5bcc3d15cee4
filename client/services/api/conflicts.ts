import type { EditBase, StaleEdit } from '@muster/contract';
import { hasCode, messageOf, type ApiError } from './index';

/** For a screen that takes a new id after `alreadySent`. */
export const explainFailure = (error: unknown) =>
  messageOf(error) + (hasCode(error, 'alreadySent') ? ' Send this again if you want both.' : '');

/** What the server holds for the fields of a stale edit. With these in its `base`, the edit replaces them. */
export const storedValuesIn = (error: unknown): EditBase =>
  hasCode(error, 'staleEdit') ? ((error as ApiError).body as unknown as StaleEdit).current : {};
