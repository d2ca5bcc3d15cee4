import { taskRoutes, trackingRoutes } from '@muster/contract';
import { createGroup } from '../../support/groups';
import { testServer } from '../../support/testServer';

/** A Wednesday. */
const START = '2030-01-09T12:00:00Z';

/** Maya leads Ana and Wei in a group; Sam is outside it. */
export async function depot({ startAt = START, ...options } = {}) {
  const server = await testServer({ startAt, ...options });
  const [maya, ana, wei, sam] = await Promise.all(
    ['Maya Okafor', 'Ana Ribeiro', 'Wei Chen', 'Sam Idowu'].map((name) => server.person(name)),
  );
  return { server, maya, ana, wei, sam, group: await createGroup(maya, [ana, wei]) };
}

export const create = (person, title, fields = {}) => person.call(taskRoutes.create, { body: { title, ...fields } });
export const finish = (person, task, status = 'done') =>
  person.call(taskRoutes.setStatus, { params: task, body: { status } });
export const titles = async (person, query = {}) =>
  (await person.all(trackingRoutes.list, { query: { limit: 2, ...query } })).map((task) => task.title);
