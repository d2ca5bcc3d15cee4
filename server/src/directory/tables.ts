import type { Flag } from '../platform';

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
    /** A row for each searchable part of each name, with the columns that a search filters and sorts by. */
    nameIndex: Pick<UserRow, 'sortName' | 'nameParts' | 'status' | 'department'> & {
      userId: string;
      part: string;
      /** How much of its start this part shares with the person's previous one, so that "an" finds Ana Andersen once. */
      overlap: number;
    };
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
