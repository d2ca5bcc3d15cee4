import type { Feature } from '../platform';
import { finishImportJob, keepFinishingImport } from './import/queue';
import { leavingJobs } from './jobs';
import { PHOTO_HOLDER } from './photos';
import { routes } from './routes';

export { accessPerson, browsableIds, requireActivePeople } from './access';
export { createPeople, markSignedIn, updatePeople, updatePerson, type NewPerson, type PersonUpdate } from './actions';
export { actOnEach } from './bulk';
export * from './hooks';
export { countPeople, listDepartments } from './counts';
export { describeOutcome, presentReviews } from './import/preview';
export { describeLatestImport } from './import/queue';
export { importStaff } from './import/importStaff';
export { afterPrefix, distinctWordsOf, isSameName, matchesName } from './names';
export { nameMatches } from './nameIndex';
export { loadPersonRefs, presentPerson, presentPersonRef, presentUser } from './presenters';
export { findBySignInName, hasEmployeeId, holdsRole, isProtected, protectedAmong, rolesOf } from './queries';
export { findSitesByName, regionIdFor, renameSiteOfPeople, saveSites } from './sites';
export { applyStaffChanges, batchesOfChanges, formerIdentity } from './import/changes';
export * from './import/entry';
export { applyStaffRecord } from './import/staffRecord';
export { wordOf } from './import/staffWords';
export { planStaff, reasonToHold } from './import/plan';
export { findSamePerson } from './samePerson';
export type { RegionRow, SiteRow, UserRow } from './tables';
export { requireSignInName, requireValidProfile } from './validation';

export const directory: Feature = {
  routes,
  jobs: [finishImportJob, ...leavingJobs],
  fileHolders: { [PHOTO_HOLDER]: async () => true },
  // Nobody is served half of an import that a crash interrupted.
  start: keepFinishingImport,
};
