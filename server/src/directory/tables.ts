import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface UserRow {
  id: string;
  email: string;
  name: string;
  /** The name without case or accents, for sorting. */
  sortName: string;
  /** Every searchable part of the name, each after a space. */
  nameParts: string;
  title: string;
  department: string;
  photoFileId: string | null;
  isExternal: Flag;
  /** A JSON list. */
  roles: string;
  status: 'active' | 'disabled';
  /** What disabled the account. An import or a sync may undo only its own disabling. */
  disabledBy: 'admin' | 'import' | 'sync' | 'expiry' | null;
  disabledAt: number | null;
  employeeId: string | null;
  signInMethod: 'password' | 'ldap' | 'oidc';
  lastSignInAt: number | null;
  /** An external user's employer, and the member of staff who answers for them. */
  company: string;
  sponsorId: string | null;
  expiresAt: number | null;
  createdBy: string | null;
  createdAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    users: UserRow;
    peopleCounts: Pick<UserRow, 'department' | 'status' | 'isExternal'> & { hasSignedIn: Flag; size: number };
    imports: {
      number: number;
      id: string;
      actorId: string | null;
      createdAt: number;
      batchCount: number;
      counts: string;
    };
    /** Changes that wait to be applied. They count only once their import has its row in `imports`. */
    importBatches: { importId: string; position: number; storedAt: number; changes: string };
  }
}

export const migrations: Migrations = {
  async 'directory/1'(db) {
    await createTable(db, 'users', {
      id: 'ctext not null',
      email: 'ctext not null unique',
      name: 'ctext not null',
      sortName: 'ctext not null',
      nameParts: 'ctext not null',
      title: 'ctext not null',
      department: 'ctext not null',
      photoFileId: 'ctext',
      isExternal: 'integer not null',
      roles: 'ctext not null',
      status: 'ctext not null',
      disabledBy: 'ctext',
      disabledAt: 'bigint',
      employeeId: 'ctext unique',
      signInMethod: 'ctext not null',
      lastSignInAt: 'bigint',
      company: 'ctext not null',
      sponsorId: 'ctext',
      expiresAt: 'bigint',
      createdBy: 'ctext',
      createdAt: 'bigint not null',
    });
    // With these, the admin's filters pass over people without reading their rows.
    await createIndex(db, 'users', ['sortName', 'id', 'status', 'isExternal', 'signInMethod']);
    await createIndex(db, 'users', ['department', 'status', 'sortName', 'id']);
    await createIndex(db, 'users', ['roles'], { where: "roles != '[]'" });

    const [text, whole] = ['ctext not null', 'integer not null'];
    const counted = { status: text, department: text, isExternal: whole, hasSignedIn: whole };
    await createTable(db, 'peopleCounts', { ...counted, size: whole }, Object.keys(counted));

    await createTable(
      db,
      'imports',
      {
        number: 'integer not null',
        id: 'ctext not null',
        actorId: 'ctext',
        createdAt: 'bigint not null',
        batchCount: 'integer not null',
        counts: 'ctext not null',
      },
      ['number'],
    );
    await createTable(
      db,
      'importBatches',
      {
        importId: 'ctext not null',
        position: 'integer not null',
        storedAt: 'bigint not null',
        changes: 'ctext not null',
      },
      ['importId', 'position'],
    );
  },
};
