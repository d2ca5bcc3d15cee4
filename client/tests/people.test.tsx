import { accountAdminRoutes } from '@muster/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/services/session/session';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

/** Stands in for the phone's storage: the text of each file, by path. */
const mockFiles = new Map();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    contents = () => [...mockFiles.keys()].filter((path) => path.startsWith(this.uri));
    get exists() {
      return this.contents().length > 0;
    }
    create() {}
    write = (text) => mockFiles.set(this.uri, text);
    delete = () => this.contents().forEach((path) => mockFiles.delete(path));
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'cache' } } };
});
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

const server = realServer();
const update = ({ id }, body) => server.admin.call(accountAdminRoutes.update, { params: { id }, body });

test('the directory narrows to a department, and a change to the profile arrives live', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await update(wei, { department: 'Finance' });
  await launchSignedIn(server, ana, '/directory');
  await see('Ana Ribeiro');
  await press('Department');

  // The sheet's row comes before Wei's, which also says Finance.
  const rows = () => screen.getAllByRole('button', { name: 'Finance' });
  await waitFor(() => expect(rows()).toHaveLength(2));
  fireEvent.press(rows()[0]);
  await seeNo('Ana Ribeiro');
  await see('Wei Chen');
  await press('Your profile');
  await see('Add photo');
  await update(ana, { title: 'Site Manager' });
  await see('Site Manager');
});

test('an admin finds, exports, edits and disables a person, and the export goes at sign-out', async () => {
  const [kai, sam] = [await server.person('Kai Novak'), await server.person('Sam Idowu')];
  await update(kai, { roles: ['directoryAdmin'] });
  await launchSignedIn(server, kai, '/admin/people');
  await type('Name, address or employee ID', 'idowu');
  await see('1 person');
  await press('Export CSV');
  await waitFor(() => expect([...mockFiles.values()]).toEqual([expect.stringMatching(/^\ufeffE-mail.*Sam Idowu/s)]));
  await press(/Sam Idowu/);
  await press('Edit profile and roles');
  await type('Job title', 'Mechanic');
  await press('Save');
  await see('Mechanic');
  await press('Disable account');
  await press('Disable');
  await see('Enable account');
  expect(await server.admin.call(accountAdminRoutes.get, { params: sam })).toMatchObject({
    title: 'Mechanic',
    status: 'disabled',
  });
  await act(() => signOut());
  expect(mockFiles.size).toBe(0);
});
