import { chatRoutes, publicationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { launchSignedIn, press, see, type } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();

test('a task for two groups is published from a phone, and its roll-up follows the work', async () => {
  const [lead, ana] = [await server.person('Tomas Lind'), await server.person('Ana Ribeiro')];
  for (const name of ['Days', 'Nights'])
    await lead.call(chatRoutes.create, { body: { kind: 'group', name, memberIds: [ana.id] } });

  await launchSignedIn(server, lead, '/tasks/published/new');
  await type('Title', 'Test the alarms');
  await press('Publish');
  await see('Choose who gets it');
  await press(/^Assign to:/);
  await press(/Days/, 'checkbox');
  await press(/Nights/, 'checkbox');
  await see('2 groups · 2 people');
  await press('Done');
  await press('Publish');
  await see('2 still to do');

  const { items } = await ana.call(trackingRoutes.list, { query: { filter: 'assigned' } });
  await ana.call(taskRoutes.setStatus, { params: items[0], body: { status: 'done' } });
  await see('1 still to do');
  expect((await lead.call(publicationRoutes.list)).items).toMatchObject([{ totals: { done: 1, total: 2 } }]);
});
