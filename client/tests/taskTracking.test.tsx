import BottomSheet from '@gorhom/bottom-sheet';
import { chatRoutes, taskRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();

test('a lead ticks a task, undoes it, changes several, sees who has not done one, and opens the tasks behind a figure', async () => {
  const [lead, ana] = [await server.person('Tomas Lind'), await server.person('Ana Ribeiro')];
  const group = await lead.call(chatRoutes.create, {
    body: { kind: 'group', name: 'North Depot', memberIds: [ana.id] },
  });
  const log = await lead.call(taskRoutes.create, { body: { title: 'Sign the log', dueDate: '2020-01-01' } });
  await lead.call(taskRoutes.create, {
    body: { title: 'Refresher', assigneeGroupId: group.id, groupMode: 'everyone' },
  });
  const expectStatus = (status) =>
    waitFor(async () => expect((await lead.call(taskRoutes.get, { params: log })).status).toBe(status));

  await launchSignedIn(server, lead, '/tasks');
  await see('Overdue · 1');
  await press('Finish Sign the log', 'checkbox');
  await seeNo('Overdue · 1');
  await expectStatus('done');
  await press('Undo');
  await expectStatus('open');

  await press('More for this list');
  await press('Select tasks', 'menuitem');
  await press('Select all');
  await press('Status');
  await press('In progress', 'menuitem');
  await see('Changed 1 task and your part of 1 task');
  await expectStatus('inProgress');

  await press(/^Refresher,/);
  await see('Ana Ribeiro');
  await press('Remind 1');
  await see(/^Reminded\. Again from/);
  await press('Back');

  await press('More for this list');
  await press('Tracking', 'menuitem');
  await press('Ana Ribeiro, open: 1');
  await see('Ana Ribeiro: open');
  await see('No date · 1');
});

test('the picker of bulk Reassign stays open after a menu has closed', async () => {
  const [olga, kai] = [await server.person('Olga Novak'), await server.person('Kai Larsen')];
  const task = await olga.call(taskRoutes.create, { body: { title: 'Count the radios' } });
  await launchSignedIn(server, olga, '/tasks');
  await see('Count the radios');
  await press('More for this list');
  await press('Select tasks', 'menuitem');
  await press('Select all');
  await press('Status');
  // The library reports the end of its animation, which can be after the next tap.
  const { onClose } = screen.UNSAFE_getByType(BottomSheet).props;
  act(() => onClose());
  await press('Reassign');
  act(() => onClose());
  await type(/^Search/, 'Kai');
  await press(/^Kai Larsen/);
  await waitFor(async () => expect((await olga.call(taskRoutes.get, { params: task })).assigneeUserId).toBe(kai.id));
});
