import { notificationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { createGroup } from '../support/groups';
import { testServer } from '../support/testServer';

/** A group of Maya (its admin), Ana and Wei. Sam is outside it. */
export async function depot(options = {}) {
  const server = await testServer(options);
  const maya = await server.admin();
  const [ana, wei, sam] = await Promise.all(
    ['Ana Ribeiro', 'Wei Chen', 'Sam Idowu'].map((name) => server.person(name)),
  );
  return { server, maya, ana, wei, sam, group: await createGroup(maya, [ana, wei]) };
}

export const create = (person, body = {}) =>
  person.call(taskRoutes.create, { body: { title: 'Order gloves', ...body } });
export const read = (person, task) => person.call(taskRoutes.get, { params: task });
export const edit = (person, task, fields) =>
  person.call(taskRoutes.update, { params: task, body: { baseVersion: task.version, ...fields } });
export const move = (person, task, status, rest = {}) =>
  person.call(taskRoutes.setStatus, { params: task, body: { status, ...rest } });
export const tick = (person, task, at, done = true) =>
  person.call(taskRoutes.tick, { params: { id: task.id, itemId: task.checklist[at].id }, body: { done } });
export const tasksOf = (person, query = {}) => person.all(trackingRoutes.list, { query });

/** Oldest first. */
export const noticesOf = async (person) =>
  (await person.all(notificationRoutes.list)).map(({ title }) => title).reverse();

/** The HTTP status of a call that may be refused. */
export const outcome = (call) =>
  call.then(
    () => 200,
    (error) => error.status ?? Promise.reject(error),
  );
