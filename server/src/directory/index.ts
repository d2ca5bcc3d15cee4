import type { Feature } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export { accessPerson, requireActivePeople } from './access';
export { createPeople, peopleDisabled, updatePerson } from './actions';
export { importStaff } from './importStaff';
export { foldName, matchesName } from './nameSearch';
export { loadPersonRefs, presentPerson, presentUser, rolesOf } from './queries';
export type { UserRow } from './tables';

export const directory: Feature = { migrations, routes };
