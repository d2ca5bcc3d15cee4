import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, announcementRoutes, chatRoutes, consoleRoutes, directoryRoutes } from '@muster/contract';
import { groupRoutes, publicationRoutes, rollUpRoutes, siteAdminRoutes } from '@muster/contract';
import { taskRoutes, trackingRoutes } from '@muster/contract';
import { createPeople } from '../../src/directory';
import { createTask } from '../../src/tasks';

/** In the order of their ids, which is the order in which batches reach them. */
export async function addPeople(ctx, count, prefix = 'p') {
  const fields = Array.from({ length: count }, (_, at) => ({
    name: `Person ${at}`,
    email: `${prefix}${at}@example.test`,
  }));
  return (await ctx.write((tx) => createPeople(tx, fields))).sort((a, b) => (a.id < b.id ? -1 : 1));
}

const countOf = async (query) => (await query.select('id').execute()).length;

const createGroup = (owner, people) =>
  owner.call(chatRoutes.create, { body: { kind: 'group', name: 'Depots', memberIds: people.map(({ id }) => id) } });
const forEveryone = (group, fields) => ({
  title: 'Read this',
  assigneeGroupId: group.id,
  groupMode: 'everyone',
  ...fields,
});
const assign = (owner, group, fields) => owner.call(taskRoutes.create, { body: forEveryone(group, fields) });
async function publishToAll(owner, id) {
  const body = { id, title: 'Read this', audience: { all: true }, groupMode: 'everyone' };
  return owner.call(publicationRoutes.create, { body });
}
const grantRole = (owner, role) =>
  owner.call(accountAdminRoutes.update, { params: owner, body: { roles: ['directoryAdmin', role] } });
const taskFile = (people) => ({
  name: 'tasks.csv',
  content: ['title,assignee', ...people.map(({ email }, at) => `Return radio ${at},${email}`)].join('\n'),
});

/**
 * Each prepares its records and gives the request that fans out, which is repeated after the kill as the app would.
 * It may also say who must be told, and what shows that the work has begun.
 */
export const FAN_OUTS = {
  async 'assigning a task to everyone in a group'({ owner, people }) {
    const [group, id] = [await createGroup(owner, people), randomUUID()];
    return { request: () => assign(owner, group, { id }) };
  },
  async 'adding people to a group with open tasks'({ owner, people }) {
    const group = await createGroup(owner, people.slice(0, 1));
    for (let number = 0; number < 8; number++) await assign(owner, group);
    const body = { userIds: people.map(({ id }) => id) };
    return {
      request: () => owner.call(groupRoutes.addMembers, { params: { id: group.id }, body }),
      audience: people.slice(1),
    };
  },
  async 'reminding those who are not done'({ owner, people }) {
    const params = await assign(owner, await createGroup(owner, people));
    return { request: () => owner.attempt(trackingRoutes.nudge, { params }) };
  },
  async 'a task falling due'({ owner, people }) {
    await assign(owner, await createGroup(owner, people), { dueAt: new Date().toISOString() });
    return { request: async () => {} };
  },
  async 'publishing a task to everyone'({ owner }) {
    const id = randomUUID();
    await grantRole(owner, 'publisher');
    return { request: () => publishToAll(owner, id) };
  },
  async 'reminding everyone of a published task'({ owner }) {
    await grantRole(owner, 'publisher');
    const params = await publishToAll(owner);
    return { request: () => owner.attempt(rollUpRoutes.remind, { params }) };
  },
  async 'importing tasks'({ owner, people }) {
    const input = { query: { id: randomUUID() }, file: taskFile(people) };
    return { request: () => owner.call(trackingRoutes.importTasks, input) };
  },
  async 'changing many tasks'({ owner, people }) {
    const audience = people.slice(0, 100);
    await owner.call(trackingRoutes.importTasks, { file: taskFile(audience) });
    const ids = (await owner.all(trackingRoutes.list, { query: { filter: 'created' } })).map(({ id }) => id);
    const body = { ids, change: { dueDate: '2099-01-02', timeZone: 'UTC' } };
    return {
      request: () => owner.call(trackingRoutes.changeMany, { body }),
      audience,
      hasBegun: async ({ db }) => (await countOf(db.selectFrom('tasks').where('dueDate', '=', '2099-01-02'))) > 0,
    };
  },
  async 'assigning a task to a group too large for one transaction'({ ctx, owner, people }) {
    const audience = [...people, ...(await addPeople(ctx, people.length, 'more'))];
    const [group, id] = [await createGroup(owner, audience), randomUUID()];
    return {
      request: () => assign(owner, group, { id }),
      audience,
      hasBegun: async ({ db }) => (await db.selectFrom('taskParts').select('taskId').limit(1).execute()).length > 0,
    };
  },
  async 'rescheduling a published task'({ owner }) {
    await grantRole(owner, 'publisher');
    const params = await publishToAll(owner);
    const body = { dueDate: '2099-01-02', baseVersion: 1 };
    return { request: () => owner.attempt(publicationRoutes.update, { params, body }) };
  },
  async 'moving people to a site with an open task'({ owner, people }) {
    const site = await owner.call(siteAdminRoutes.create, { body: { name: 'Leeds' } });
    await owner.call(siteAdminRoutes.update, { params: site, body: { leadIds: [owner.id] } });
    await assign(owner, site);
    const content = ['email,name,site', ...people.map(({ email, name }) => `${email},${name},Leeds`)].join('\n');
    return {
      request: () => owner.call(directoryRoutes.importStaff, { file: { name: 'staff.csv', content } }),
      hasBegun: async ({ db }) => (await countOf(db.selectFrom('users').where('siteId', '=', site.id))) > 0,
    };
  },
  async 'disabling many people who have tasks'({ ctx, owner, people }) {
    const [leavers, audience] = [people.slice(0, 150), people.slice(150, 300)];
    await ctx.write(async (tx) => {
      for (const [at, { id, name }] of audience.entries()) {
        const creator = { kind: 'user', id, name, roles: [] };
        await createTask(tx, creator, { title: 'Return the radio', assigneeUserId: leavers[at].id });
      }
    });
    const body = { userIds: leavers.map(({ id }) => id), change: { action: 'disable' } };
    return {
      request: () => owner.call(consoleRoutes.changePeople, { body }),
      audience,
      hasBegun: async ({ db }) => (await countOf(db.selectFrom('users').where('status', '=', 'disabled'))) > 0,
    };
  },
};

/** Leaves addresses to a few people of each batch, since every mail is really sent. */
async function keepFewAddresses(ctx, people) {
  const audience = people.filter((_, at) => at % 50 === 49);
  const keptIds = audience.map(({ id }) => id);
  await ctx.write((tx) => tx.db.updateTable('users').set({ email: null }).where('id', 'not in', keptIds).execute());
  return audience;
}

/** The same for work that tells people by mail. */
export const MAIL_FAN_OUTS = {
  async 'mailing an unseen alert'({ ctx, owner, people }) {
    await grantRole(owner, 'announcer');
    await owner.call(announcementRoutes.create, { body: { title: 'Fire drill', body: 'At ten', priority: 'alert' } });
    return { request: async () => {}, audience: await keepFewAddresses(ctx, people) };
  },
  async 'mailing an unseen task'({ ctx, owner, people }) {
    await assign(owner, await createGroup(owner, people));
    return { request: async () => {}, audience: await keepFewAddresses(ctx, people) };
  },
};
