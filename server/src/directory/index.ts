import type { Feature } from '../platform';
import { accessPerson } from './access';
import { finishImport, finishImportJob } from './importQueue';
import { PHOTO_HOLDER } from './photos';
import { presentUser } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

export { accessPerson, requireActivePeople } from './access';
export { addressesChanged, createPeople, peopleDisabled, peopleEnabled, updatePeople, updatePerson } from './actions';
export { latestImport } from './importQueue';
export { importStaff } from './importStaff';
export { afterPrefix, foldName, matchesName } from './nameSearch';
export { holdsRole, loadPersonRefs, presentPerson, presentPersonRef, presentUser, rolesOf } from './queries';
export { countActivePeople } from './search';
export { applyStaffChanges, disabling, STAFF_BATCH_SIZE, type StaffChange } from './staffChanges';
export { planStaff, type StaffEntry, type StaffOutcome } from './staffPlan';
export type { UserRow } from './tables';

export const directory: Feature = {
  migrations,
  routes,
  jobs: [finishImportJob],
  feeds: { 'me:update': { load: async (scope, actor) => [presentUser(await accessPerson(scope, actor.id))] } },
  fileHolders: { [PHOTO_HOLDER]: async () => true },
  // Nobody is served half of an import that a crash interrupted.
  start: (ctx) => finishImport(ctx).catch((err) => ctx.log.error({ err }, 'cannot finish the last import')),
};
