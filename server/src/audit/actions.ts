import { newId, rowInserter, SYSTEM, type ActorRef, type Tx } from '../platform';

type AuditEntry = {
  /** Dotted, such as `account.disabled`. */
  action: string;
  subjectId?: string;
  /** Never a secret or a message's text. */
  details?: Record<string, unknown>;
} & ({ actor: ActorRef; actorId?: never } | { actor?: never; actorId: string | null });

const insertEvents = rowInserter('auditEvents');

export const recordAudit = (tx: Tx, entries: AuditEntry | AuditEntry[]): Promise<void> =>
  insertEvents(
    tx.db,
    [entries].flat().map(({ action, actor = SYSTEM, actorId, subjectId = null, details = {} }) => ({
      id: newId(),
      createdAt: tx.now(),
      action,
      area: action.split('.')[0]!,
      actorId: actorId ?? actor.id,
      tokenName: actor.kind === 'token' ? actor.name : null,
      subjectId,
      details: JSON.stringify(details),
    })),
  );
