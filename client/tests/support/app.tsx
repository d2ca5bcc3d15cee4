import '@/services/lifecycle';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Dimensions } from 'react-native';
import { chooseServer } from '@/services/http/serverAddress';
import { endSession } from '@/services/session/session';
import { PASSWORD } from './realServer';

configure({ asyncUtilTimeout: 20_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
// A real server answers whenever it likes, which is outside any act().
const logError = console.error;
console.error = (message, ...rest) => String(message).includes('not wrapped in act') || logError(message, ...rest);

afterEach(() => act(() => endSession()));

/** Renders the whole app at a path. */
export const launch = (path = '/') =>
  render(<ExpoRoot context={getMockContext(join(__dirname, '../../app'))} location={path} />);

export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
/** It does not wait for what the press starts, which may be a question. */
export const press = async (name, role = 'button') =>
  void fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

export async function enterCredentials(email, password = PASSWORD) {
  await type('E-mail or username', email);
  await type('Password', password);
  await press('Sign in');
}

/** Follows a link to `path` and signs in through the screen. */
export async function launchSignedIn(server, person, path = '/') {
  chooseServer(server.url);
  launch(path);
  await enterCredentials(person.email);
  await seeNo('Forgot password');
}
