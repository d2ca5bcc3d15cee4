import type { UserActor } from './context';
import { conflict } from './errors';

/** Whether a create is a retry. An id that someone else has used is refused. */
export function isRetry(actor: UserActor, existingCreatorId: string | null | undefined): boolean {
  if (existingCreatorId === undefined) return false;
  if (existingCreatorId !== actor.id) throw conflict('This id is already in use.', 'idTaken');
  return true;
}
