import type { Feature } from '../platform';
import { accessPerson } from './access';
import { finishImportJob, keepFinishingImport } from './import/queue';
import { PHOTO_HOLDER } from './photos';
import { presentUser } from './presenters';
import { routes } from './routes';

export { accessPerson, requireActivePeople } from './access';
export {
  addressesChanged,
  createPeople,
  markSignedIn,
  peopleDisabled,
  peopleEnabled,
  updatePeople,
  updatePerson,
} from './actions';
export { countPeople, listDepartments } from './counts';
export { describeEdits } from './import/preview';
export { describeLatestImport } from './import/queue';
export { importStaff } from './import/importStaff';
export { afterPrefix, distinctWordsOf, matchesName } from './names';
export { nameMatches } from './nameIndex';
export { loadPersonRefs, presentPerson, presentPersonRef, presentUser } from './presenters';
export { holdsRole, rolesOf } from './queries';
export { applyStaffChanges, batchesOfChanges } from './import/changes';
export { addressIn, wordOf } from './import/staffFile';
export { planStaff, type StaffEntry, type StaffOutcome } from './import/plan';
export type { UserRow } from './tables';

export const directory: Feature = {
  routes,
  jobs: [finishImportJob],
  feeds: { 'me:update': { load: async (scope, actor) => [presentUser(await accessPerson(scope, actor.id))] } },
  fileHolders: { [PHOTO_HOLDER]: async () => true },
  // Nobody is served half of an import that a crash interrupted.
  start: keepFinishingImport,
};
