import { accountAdminRoutes, fileRoutes, publicationRoutes, rollUpRoutes, siteAdminRoutes } from '@muster/contract';
import { notificationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import sharp from 'sharp';
import { testServer } from '../../support/testServer';

/** A Monday. The clocks go forward on 14 March in Boston and on 28 March in Leeds. */
export const START = '2027-03-08T10:00:00Z';

/** Three sites in two regions, with a publisher at no site, a region lead, a site lead, a manager and workers. */
export async function organisation(startAt = START, startServer = testServer) {
  const server = await startServer({ startAt });
  const maya = await server.admin();
  const addSite = (name, region, timeZone) => maya.call(siteAdminRoutes.create, { body: { name, region, timeZone } });
  const editSite = (site, body) => maya.call(siteAdminRoutes.update, { params: site, body });
  const leeds = await addSite('Leeds Depot', 'North', 'Europe/London');
  const york = await addSite('York Store', 'North', 'Europe/London');
  const boston = await addSite('Boston Store', 'US East', 'America/New_York');
  const staff = (name, site, fields = {}) => server.person(name, { siteId: site.id, ...fields });
  const priya = await server.person('Priya Nair', { roles: ['publisher'] });
  const iris = await staff('Iris Holm', york);
  const ana = await staff('Ana Ribeiro', leeds);
  const mo = await staff('Mo Farouk', boston);
  const omar = await staff('Omar Said', leeds, { department: 'Drivers', managerId: mo.id });
  const tomas = await staff('Tomas Lind', leeds);
  const wei = await staff('Wei Chen', boston, { department: 'Drivers' });
  await editSite(leeds, { leadIds: [ana.id] });
  await maya.call(siteAdminRoutes.updateRegion, { params: { id: leeds.regionId }, body: { leadIds: [iris.id] } });

  const settled = async (result) => {
    await server.advance();
    return result;
  };
  const get = (publication, by = priya, query = {}) => by.call(publicationRoutes.get, { params: publication, query });
  return {
    ...{ server, maya, priya, iris, ana, mo, omar, tomas, wei, leeds, york, boston, staff, get },
    addSite: (...site) => addSite(...site).then(settled),
    editSite: (site, body) => editSite(site, body).then(settled),
    change: ({ id }, body) => maya.call(accountAdminRoutes.update, { params: { id }, body }).then(settled),
    publish: (fields = {}, by = priya) =>
      by
        .call(publicationRoutes.create, {
          body: { title: 'Recall', audience: { all: true }, timeZone: 'Europe/London', ...fields },
        })
        .then(settled),
    edit: async (publication, fields, by = priya) => {
      const body = { baseVersion: (await get(publication, by)).version, ...fields };
      return by.call(publicationRoutes.update, { params: publication, body }).then(settled);
    },
    totals: async (publication, by = priya, query = {}) => (await get(publication, by, query)).totals,
    rows: (publication, query = {}, by = priya) => by.all(rollUpRoutes.groups, { params: publication, query }),
    people: (publication, query = {}, by = priya) => by.all(rollUpRoutes.people, { params: publication, query }),
  };
}

export const tasksOf = (person, query = {}) =>
  person.all(trackingRoutes.list, { query: { filter: 'assigned', ...query } });
export const taskOf = async (person) => (await tasksOf(person))[0];
export const noticesOf = async (person) =>
  (await person.all(notificationRoutes.list)).filter(({ kind }) => kind === 'task');
export const namesOf = (rows) => rows.map((row) => row.name ?? row.person.name);

export const finish = async (person, body = {}, task = undefined) =>
  person.call(taskRoutes.setStatus, { params: task ?? (await taskOf(person)), body: { status: 'done', ...body } });
export const cannotDo = (person, reason) => finish(person, { status: 'cancelled', scope: 'mine', reason });

export async function answer(person, at, body) {
  const task = await taskOf(person);
  return person.call(taskRoutes.tick, { params: { id: task.id, itemId: task.checklist[at].id }, body });
}

export async function uploadPhoto(person) {
  const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
  return person.call(fileRoutes.upload, { file: { name: 'shelf.png', content } });
}

export const STEPS = [
  { text: 'Fridge 1', kind: 'number', unit: '°C', min: 0, max: 5 },
  { text: 'Shelf', kind: 'photo' },
];
