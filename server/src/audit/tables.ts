import { createIndex, createTable, type Migrations } from '../platform';
import { makeAppendOnly } from '../platform/database/appendOnly';

interface AuditRow {
  id: string;
  createdAt: number;
  action: string;
  /** The action's first part. */
  area: string;
  /** Null for the command line, timed work and failed sign-ins. */
  actorId: string | null;
  subjectId: string | null;
  details: string;
}

declare module '../platform/database/store' {
  interface Tables {
    auditEvents: AuditRow;
  }
}

export const migrations: Migrations = {
  async 'audit/1'(db) {
    await createTable(db, 'auditEvents', {
      id: 'ctext not null',
      createdAt: 'bigint not null',
      action: 'ctext not null',
      area: 'ctext not null',
      actorId: 'ctext',
      subjectId: 'ctext',
      details: 'ctext not null',
    });
    await createIndex(db, 'auditEvents', ['createdAt', 'id']);
    for (const filter of ['subjectId', 'actorId', 'area', 'action']) {
      await createIndex(db, 'auditEvents', [filter, 'createdAt', 'id']);
    }
    await makeAppendOnly(db, 'auditEvents');
  },
};
