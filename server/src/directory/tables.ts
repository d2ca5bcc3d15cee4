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
    nameParts: { part: string; userId: string };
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
      employeeId: 'ctext unique',
      signInMethod: 'ctext not null',
      lastSignInAt: 'bigint',
      company: 'ctext not null',
      sponsorId: 'ctext',
      expiresAt: 'bigint',
      createdBy: 'ctext',
      createdAt: 'bigint not null',
    });
    await createIndex(db, 'users', ['sortName', 'id', 'status']);
    await createIndex(db, 'users', ['department', 'status']);
    await createTable(db, 'nameParts', { part: 'ctext not null', userId: 'ctext not null' }, ['part', 'userId']);
  },
};
