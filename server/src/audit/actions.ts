import { batchesOf, newId, type Tx } from '../platform';

interface AuditEntry {
  /** Dotted, such as `account.disabled`. */
  action: string;
  actorId: string | null;
  subjectId?: string;
  /** Never a secret or a message's text. */
  details?: Record<string, unknown>;
}

export async function recordAudit(tx: Tx, entries: AuditEntry | AuditEntry[]): Promise<void> {
  for (const batch of batchesOf([entries].flat())) {
    const rows = batch.map(({ action, actorId, subjectId = null, details = {} }) => ({
      id: newId(),
      createdAt: tx.now(),
      action,
      area: action.split('.')[0]!,
      actorId,
      subjectId,
      details: JSON.stringify(details),
    }));
    await tx.db.insertInto('auditEvents').values(rows).execute();
  }
}
