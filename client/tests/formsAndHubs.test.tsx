import notifee from '@notifee/react-native';
import {
  accountAdminRoutes,
  formRoutes,
  hubRoutes,
  postRoutes,
  STARTER_FORMS,
  submissionRoutes,
} from '@muster/contract';
import { act, waitFor } from '@testing-library/react-native';
import { asTypedNumber, decimalsIn, readTypedNumber } from '@/utils/numbers';
import { queryClient } from '@/services/offline/cache';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();

async function pickDay(label, shortcut) {
  await press(new RegExp(`^${label}:`));
  await press(shortcut);
}

async function noteForm(approver) {
  const fields = [{ key: 'note', label: 'Note', type: 'text', required: true }];
  const body = { title: 'Parking permit', fields, steps: [approver.id], sharedWith: ['all'] };
  return { body, ...(await server.admin.call(formRoutes.create, { body })) };
}

test.each([
  ['12.5', '.', 12.5],
  [' -0,75 ', ',', -0.75],
  ['1,250', ',', 1.25],
  ['12.5', ',', 12.5],
  ['1.250', ',', undefined],
  ['1,250', '.', undefined],
  ['1e3', '.', undefined],
  ['-', '.', undefined],
  ['12345678901234567', '.', undefined],
])('"%s" with the separator "%s" is read as %s', (typed, separator, expected) => {
  expect(readTypedNumber(typed, separator)).toBe(expected);
});

test.each(['86.50', '1.5', '-3', '12.00', '-0.250', '1000'])('%s is shown as it was typed', (typed) => {
  expect(asTypedNumber(readTypedNumber(typed), decimalsIn(typed))).toBe(typed);
});

test('a leave request is built from its starter, corrected, submitted, and withdrawn from a disabled approver', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await launchSignedIn(server, ana, '/forms');
  await press('Build a form');
  await press('Leave request');
  await press('Create form');
  await see('Add at least one approver');
  await press('Add an approver');
  await press(/^Wei Chen/);
  await press('Create form');
  await pickDay('Dates, start', 'Tomorrow');
  await pickDay('Dates, end', 'Today');
  await press('Submit');
  await see('Required');
  await see('The end cannot be before the start');
  await press(/^Type of leave:/);
  await press('Annual', 'radio');
  await pickDay('Dates, end', 'Tomorrow');
  const setStatus = (status) => server.admin.call(accountAdminRoutes.update, { params: wei, body: { status } });
  await setStatus('disabled');
  await press('Submit');
  await see(/would go to Wei Chen, whose account is disabled/);
  await setStatus('active');
  await press('Submit');
  await see('Pending');
  await setStatus('disabled');
  await act(() => queryClient.invalidateQueries());
  await see(/waiting for Wei Chen, whose account is disabled/);
  await press('Withdraw submission');
  await press('Withdraw');
  await see('Withdrawn');
});

test('answers outlast a change to the form while it is being filled in, and a draft can be deleted', async () => {
  const [olga, form] = [await server.person('Olga Novak'), await noteForm(server.admin)];
  await launchSignedIn(server, olga, `/forms/${form.id}`);
  await type('Note', 'Bay 4');
  await server.admin.call(formRoutes.update, { params: form, body: { ...form.body, title: 'Parking pass' } });
  await press('Submit');
  await see('Parking pass');
  await press('Save draft');
  await see('Draft');
  expect((await olga.call(submissionRoutes.list)).items).toMatchObject([
    { state: 'draft', templateVersion: 2, answers: { note: 'Bay 4' } },
  ]);
  await press('Delete draft');
  await press('Delete');
  await waitFor(async () => expect((await olga.call(submissionRoutes.list)).items).toEqual([]));
});

test('a designer adds a choice, shares with a department and a person, and closes the form', async () => {
  const [kai, mei] = [await server.person('Kai Larsen'), await server.person('Mei Sato', { department: 'Finance' })];
  const form = await kai.call(formRoutes.create, { body: { ...STARTER_FORMS[1], steps: [mei.id] } });
  await launchSignedIn(server, kai, `/forms/${form.id}`);
  await see('Attach a file');
  await press('Edit form');
  await press('Add a field');
  await press('Choice', 'menuitem');
  await type('Label', 'Currency');
  await type('Option 1', 'EUR');
  await press('Remove option 2');
  await press('Move field 5 up');
  await press('Remove field 1');
  await press(/^Departments:/);
  await press(/^Finance/, 'checkbox');
  await press('Done');
  await press(/^People:/);
  await press(/^Maya Okafor/, 'checkbox');
  await press('Done');
  await press(/^Open for submissions/, 'switch');
  await press('Save');
  await see('“Travel reimbursement” is closed');
  expect(await kai.call(formRoutes.get, { params: form })).toMatchObject({
    version: 2,
    sharedWith: ['Finance', server.admin.id],
    fields: [{ key: 'dates' }, { key: 'amount' }, { label: 'Currency', options: ['EUR'] }, { key: 'receipts' }],
  });
});

test('an approver must say why they reject', async () => {
  const sam = await server.person('Sam Idowu');
  const body = { templateId: (await noteForm(sam)).id, answers: { note: 'Bay 2' } };
  await server.admin.call(submissionRoutes.save, { body });
  await launchSignedIn(server, sam, '/forms');
  await press('To approve', 'tab');
  await press(/^Parking permit/);
  await see('Bay 2');
  await press('Reject');
  await see('Say why you are rejecting this');
  await type('Comment', 'No bays left');
  await press('Reject');
  await see(/^Rejected · Today/);
});

test('a hub is followed, a survey is posted and voted on, and a reply arrives as a notification', async () => {
  const [lena, tomas] = [await server.person('Lena Park', { roles: ['moderator'] }), await server.person('Tomas Lind')];
  const hub = await lena.call(hubRoutes.create, { body: { name: 'Drivers' } });
  await launchSignedIn(server, tomas, '/hubs');
  await press('Discover hubs');
  await press('Follow');
  await see('2 followers');
  await press(/^Drivers/);
  await press('Write a post');
  await press('Survey', 'tab');
  await type('What are people voting on?', 'Which start time?');
  await type('Option 1', 'Five');
  await type('Option 2', 'Six');
  await press('Post');
  await see(/Vote to see the results/);
  await seeNo(/%/);
  await press(/^Six/, 'radio');
  await see('1 · 100%');
  const [post] = (await lena.call(postRoutes.list, { params: hub })).items;
  const reply = await lena.call(postRoutes.reply, { params: post, body: { body: 'Six, please' } });
  await see('Six, please');
  const data = expect.objectContaining({ link: `/hubs/${hub.id}/posts/${post.id}?replyId=${reply.id}` });
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ data })));
  await type('Write a reply', 'Noted');
  await press('Send');
  await see('2 replies');
  await press('Remove reply by Tomas Lind');
  await press('Remove');
  await see('1 reply');
});
