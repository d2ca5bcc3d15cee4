import { authRoutes, fileRoutes } from '@muster/contract';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import NodeFormData from 'form-data/lib/form_data';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { StoredImage } from '@/components/ui';
import { saveText } from '@/services/files/transfer';
import { uploadTo } from '@/services/files/upload';
import { chooseServer } from '@/services/http/serverAddress';
import { beginSession, endSession } from '@/services/session/session';
import { useConnection } from '@/stores/connection';
import { PASSWORD, realServer } from './support/realServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// The library's own joining of paths, over an Android that takes only what java.net.URI does.
jest.mock('expo-file-system', () => {
  const { PathUtilities } = jest.requireActual('../../node_modules/expo-file-system/src/pathUtilities');
  class Entry {
    constructor(...parts) {
      this.uri = PathUtilities.join(...parts);
      if (/[[\]|^{} ]/.test(this.uri)) throw new Error('Illegal character in path');
    }
    create() {}
    write() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache/' } };
});

// Sends each part with the name that React Native gives it.
globalThis.FormData = class extends NodeFormData {
  append(name, value) {
    const native = new NativeFormData();
    native.append(name, value);
    const [{ string, headers }] = native.getParts();
    const filename = /filename="(.*)"/.exec(headers['content-disposition'])?.[1];
    super.append(name, string ?? Buffer.from('Some text'), filename);
  }
};

const server = realServer();
beforeEach(() => chooseServer(server.url));
afterEach(() => act(() => endSession()));

test.each(['Übergabe plan.txt', 'Rota [final].txt', '50%20 off #2?.txt'])('%s keeps its name', async (name) => {
  await beginSession({ user: server.admin, accessToken: server.admin.accessToken });
  const stored = await uploadTo(fileRoutes.upload, {}, { uri: 'file:///picked', name, mime: 'text/plain' });
  expect(stored.name).toBe(name);
  await saveText(name, '');
  expect(decodeURIComponent(shareAsync.mock.lastCall[0])).toBe(`file:///cache/handed-over/${name}`);
});

test('after a cold start a photo comes from the disk, or with a new token once online, and goes at sign-out', async () => {
  const login = await server.admin.call(authRoutes.login, { body: { email: server.admin.email, password: PASSWORD } });
  await beginSession({ ...login, accessToken: undefined });
  render(<StoredImage testID="photo" url="/files/1" />);
  const photo = () => screen.getByTestId('photo');
  expect(photo().props).toMatchObject({ cachePolicy: 'memory-disk', source: { headers: undefined } });
  const { cacheKey } = photo().props.source;

  fireEvent(photo(), 'error');
  act(() => useConnection.setState({ state: 'online' }));
  await waitFor(() => expect(photo().props.source.headers?.authorization).toMatch(/^Bearer [\w.-]{30,}/), {
    timeout: 20_000,
  });
  expect(photo().props.source.cacheKey).toBe(cacheKey);

  Image.clearDiskCache.mockClear();
  act(() => endSession());
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
