import type { Flag } from '../platform';

export interface UserRow {
  id: string;
  email: string | null;
  username: string | null;
  /** `signInKeyOf(username)`, which is unique and is never another person's address. */
  usernameKey: string | null;
  name: string;
  /** The name without case or accents, for sorting. */
  sortName: string;
  /** Every searchable part of the name, each after a space. */
  nameParts: string;
  title: string;
  department: string;
  siteId: string | null;
  /** A copy, so that showing a person takes no join. */
  siteName: string | null;
  managerId: string | null;
  photoFileId: string | null;
  isExternal: Flag;
  /** A JSON list. */
  roles: string;
  status: 'active' | 'disabled';
  /** What disabled the account. An import, a sync or SCIM may undo only its own disabling. */
  disabledBy: 'admin' | 'import' | 'sync' | 'scim' | 'expiry' | null;
  disabledAt: number | null;
  /** When the leaving date that a staff list gave will have passed. */
  leavesAt: number | null;
  /** Which kind of list gave it. Only that kind may put it off or remove it. */
  leavingSource: 'import' | 'sync' | 'scim' | null;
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

export interface RegionRow {
  id: string;
  name: string;
  /** `siteKeyOf(name)`. */
  nameKey: string;
}

export interface SiteRow extends RegionRow {
  regionId: string | null;
  timeZone: string | null;
  closedAt: number | null;
  createdAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    users: UserRow;
    regions: RegionRow;
    sites: SiteRow;
    /** A staff list that still has a renamed site's old name finds the site through this. */
    formerSiteNames: { nameKey: string; siteId: string };
    siteLeads: { siteId: string; userId: string };
    regionLeads: { regionId: string; userId: string };
    /** A row for each searchable part of each name, with the columns that a search filters and sorts by. */
    nameIndex: Pick<UserRow, 'sortName' | 'nameParts' | 'status' | 'department' | 'siteId'> & {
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
      /** Set if the actor is an API token. */
      tokenName: string | null;
      createdAt: number;
      batchCount: number;
      counts: string;
    };
    /** Changes that wait to be applied. They count only once their import has its row in `imports`. */
    importBatches: { importId: string; position: number; storedAt: number; changes: string };
  }
}
