import { DAY, fileRoutes, ROLES } from '@muster/contract';
import { createGroup } from '../support/groups';

/** The people of the matrix. The owner holds every role. `formerMembers` lose their access once the records exist. */
export async function makeWorld(server) {
  const owner = await server.person('Maya Okafor', { roles: [...ROLES], department: 'Board' });
  const [colleague, outsider, removed, disabled] = await Promise.all(
    ['Ana', 'Otto', 'Remy', 'Dee'].map((name) => server.person(name)),
  );
  const sockets = new Map();
  return {
    server,
    owner,
    colleague,
    outsider,
    removed,
    disabled,
    formerMembers: [removed, disabled],
    group: await createGroup(owner, [colleague, removed, disabled], 'Private'),
    nextMonth: new Date(server.now() + 30 * DAY).toISOString(),
    upload: () => owner.call(fileRoutes.upload, { file: { name: 'private.txt', content: 'private' } }),
    socketOf: (person) => sockets.get(person) ?? sockets.set(person, person.connect()).get(person),
  };
}

/** The input of a call on one record. */
export const on = ({ id }, body = undefined, moreParams = {}) => ({ params: { id, ...moreParams }, body });
