import type { Feature } from '../platform';
import { accessPerson } from './access';
import { finishImportJob, keepFinishingImport } from './importQueue';
import { PHOTO_HOLDER } from './photos';
import { presentUser } from './queries';
import { currentRoster } from './roster';
import { routes } from './routes';

export { accessPerson, requireActivePeople } from './access';
export {
  addressesChanged,
  createPeople,
  markSignedIn,
  peopleDisabled,
  peopleEnabled,
  peopleRelabelled,
  updatePeople,
  updatePerson,
} from './actions';
export { countPeople, listDepartments } from './headCounts';
export { describeEdits } from './importPreview';
export { describeLatestImport } from './importQueue';
export { importStaff } from './importStaff';
export { afterPrefix, distinctWordsOf, matchesName } from './nameSearch';
export { holdsRole, loadPersonRefs, presentPerson, presentPersonRef, presentUser, rolesOf } from './queries';
export { rosterRevision } from './roster';
export { findIdsByName } from './search';
export { applyStaffChanges, batchesOfChanges } from './staffChanges';
export { addressIn, wordOf } from './staffList';
export { planStaff, type StaffEntry, type StaffOutcome } from './staffPlan';
export type { UserRow } from './tables';

export const directory: Feature = {
  routes,
  jobs: [finishImportJob],
  feeds: { 'me:update': { load: async (scope, actor) => [presentUser(await accessPerson(scope, actor.id))] } },
  fileHolders: { [PHOTO_HOLDER]: async () => true },
  async start(ctx) {
    // Nobody is served half of an import that a crash interrupted.
    await keepFinishingImport(ctx);
    await currentRoster(ctx);
  },
};
