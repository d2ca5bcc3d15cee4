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

/** The search index: a row for each part of each name. */
export interface NamePartRow {
  part: string;
  sortName: string;
  userId: string;
  startBits: number;
  /** How much of its start this part shares with the person's previous one, which a shorter prefix finds instead. */
  overlap: number;
  isActive: Flag;
  allParts: string;
  department: string;
}

declare module '../platform/database/store' {
  interface Tables {
    users: UserRow;
    nameParts: NamePartRow;
    /** How many active people have each part, within a department or, for '', in all. */
    namePartCounts: { within: string; part: string; overlap: number; size: number };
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

    const nameParts = {
      part: 'ctext not null',
      sortName: 'ctext not null',
      userId: 'ctext not null',
      startBits: 'integer not null',
      overlap: 'integer not null',
      isActive: 'integer not null',
      allParts: 'ctext not null',
      department: 'ctext not null',
    };
    await createTable(db, 'nameParts', nameParts, ['part', 'sortName', 'userId'], { scanned: true });
    const [text, whole] = ['ctext not null', 'integer not null'];
    for (const [table, key] of Object.entries<Record<string, string>>({
      namePartCounts: { within: text, part: text, overlap: whole },
      peopleCounts: { status: text, department: text, isExternal: whole, hasSignedIn: whole },
    })) {
      await createTable(db, table, { ...key, size: whole }, Object.keys(key));
    }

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
