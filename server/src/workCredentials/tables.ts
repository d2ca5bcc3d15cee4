import { createIndex, createTable, type Migrations } from '../platform';

export interface WorkLinkRow {
  provider: 'ldap' | 'oidc';
  /** What gives `subject` its meaning: the issuer, or the name of the directory's id attribute. */
  authority: string;
  subject: string;
  userId: string;
  linkedAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    workLinks: WorkLinkRow;
  }
}

export const migrations: Migrations = {
  async 'workCredentials/1'(db) {
    await createTable(
      db,
      'workLinks',
      {
        userId: 'ctext not null references users (id)',
        provider: 'ctext not null',
        authority: 'ctext not null',
        subject: 'ctext not null',
        linkedAt: 'bigint not null',
      },
      ['userId', 'provider'],
    );
    await createIndex(db, 'workLinks', ['subject', 'provider', 'authority'], { unique: true });
  },
};
