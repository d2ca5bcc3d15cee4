import { newId, rowInserter, type ActorRef, type Tx } from '../platform';

interface AuditEntry {
  /** Dotted, such as `account.disabled`. */
  action: string;
  actor: ActorRef;
  subjectId?: string;
  /** Never a secret or a message's text. */
  details?: Record<string, unknown>;
}

const insertEvents = rowInserter('auditEvents');

export const recordAudit = (tx: Tx, entries: AuditEntry | AuditEntry[]): Promise<void> =>
  insertEvents(
    tx.db,
    [entries].flat().map(({ action, actor, subjectId = null, details = {} }) => ({
      id: newId(),
      createdAt: tx.now(),
      action,
      area: action.split('.')[0]!,
      actorId: actor.id,
      tokenName: actor.kind === 'token' ? actor.name : null,
      subjectId,
      details: JSON.stringify(details),
    })),
  );
