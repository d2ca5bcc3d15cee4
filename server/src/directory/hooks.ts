import { defineHook } from '../platform';
import type { StaffSource } from './import/entry';
import type { SiteRow, UserRow } from './tables';

// Each of these fires once for all the people or sites of a write, whatever caused it.

export const peopleDisabled = defineHook<{ userIds: string[] }>();
export const peopleEnabled = defineHook<{ userIds: string[] }>();
export const addressesChanged = defineHook<{ userIds: string[] }>();

/** People whose roles changed, or who have stopped leading a site or a region. */
export const rolesChanged = defineHook<{ userIds: string[] }>();

/** People who were created, or whose site, department, status or `isExternal` changed. It fires after those above. */
export const peopleChanged = defineHook<{ changes: { before: UserRow | null; after: UserRow }[] }>();

/** Sites that were created, closed, reopened, or given another region or time zone. It fires before anyone moves into a new one. */
export const sitesSaved = defineHook<{ created: SiteRow[]; changed: SiteRow[] }>();

/** Existing people whom an import, a sync or SCIM has just changed, and who asked for it. */
export const staffListApplied = defineHook<StaffSource & { updates: { before: UserRow; after: UserRow }[] }>();
