import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, groupRoutes, notificationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import Papa from 'papaparse';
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

export const forEveryone = (group) => ({ assigneeGroupId: group.id, groupMode: 'everyone' });
export const join = (admin, group, ...people) =>
  admin.call(groupRoutes.addMembers, { params: group, body: { userIds: people.map(({ id }) => id) } });
export const leave = (person, group) =>
  person.call(groupRoutes.removeMember, { params: { id: group.id, userId: person.id } });
export const setAccount = (admin, person, status) =>
  admin.call(accountAdminRoutes.update, { params: person, body: { status } });
export const answer = (person, task, at, body) =>
  person.call(taskRoutes.tick, { params: { id: task.id, itemId: task.checklist[at].id }, body });
export const review = (person, task, decision, rest = {}) =>
  person.call(taskRoutes.review, { params: task, body: { decision, ...rest } });

/** As a device sends a change that it made at this time, having been offline since just before. */
export const madeAt = (time) => {
  const at = new Date(time).toISOString();
  return { origin: { changeId: randomUUID(), deviceId: randomUUID(), at, lastContactAt: at } };
};

/** The body of a refusal, or undefined if the call succeeds. */
export const refusal = (call) =>
  call.then(
    () => undefined,
    (error) => error.body ?? Promise.reject(error),
  );

export const csvRows = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** Each person on a task's list, as "Ana done". */
export const peopleOn = async (viewer, task) =>
  (await viewer.all(trackingRoutes.parts, { params: task })).map(
    ({ person, state }) => `${person.name.split(' ')[0]} ${state}`,
  );
