import { callCommands, chatRoutes } from '@muster/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { io } from 'socket.io-client';
import { launchSignedIn, press, see, seeNo } from './support/app';
import { heardOn } from './support/fakeCallAudio';
import { hardware } from './support/fakeWebrtc';
import { realServer } from './support/realServer';

const server = realServer();
let socket;
beforeEach(() => Object.assign(hardware, { denied: [], tracks: [], connections: [] }));
afterEach(() => socket.disconnect());

/** The other end of the call, which answers every offer. */
function farEnd({ accessToken: token }) {
  socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  const send = async (command, payload) => (await socket.emitWithAck(command.event, payload)).data;
  socket.on('call:signal', ({ callId, link }) =>
    send(callCommands.signal, { callId, link, description: { type: 'answer', sdp: 'answer' } }),
  );
  return send;
}

test('an incoming video call rings, shows both pictures, and releases the devices', async () => {
  const [ana, ben] = await Promise.all([server.person('Ana Ribeiro'), server.person('Ben Adler')]);
  const chat = await ana.call(chatRoutes.create, { body: { kind: 'direct', userId: ben.id } });
  const send = farEnd(ana);
  await launchSignedIn(server, ben, '/tasks');
  const { id: callId } = await send(callCommands.start, { conversationId: chat.id, kind: 'video' });
  await send(callCommands.connect, { callId, muted: false, camera: true });
  await see('Incoming video call');
  expect(InCallManager.startRingtone).toHaveBeenCalled();

  await press('Accept');
  await screen.findByLabelText('Video of Ana Ribeiro');
  expect(screen.getByLabelText('Your video')).toBeOnTheScreen();
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(hardware.connections[0].transceivers.map(({ sender }) => sender.track)).toEqual(hardware.tracks);

  await press('Mute', 'switch');
  await press('Speaker', 'switch');
  await press('Camera', 'switch');
  expect(heardOn()).toBe('EARPIECE');
  await waitFor(() =>
    expect(hardware.tracks).toMatchObject([{ enabled: false, isReleased: false }, { isReleased: true }]),
  );

  await press('Add participant');
  await press(/Maya Okafor/, 'checkbox');
  await press('Ring 1 person');
  await see('Ringing…');
  await press('Leave');
  await seeNo('Ringing…');
  expect([hardware.tracks[0].isReleased, hardware.connections[0].connectionState]).toEqual([true, 'closed']);
  expect(InCallManager.stop).toHaveBeenCalled();
});

test('a denied microphone leads to Settings, and a denied camera to a voice call', async () => {
  const [cem, dora] = await Promise.all([server.person('Cem Kaya'), server.person('Dora Lind')]);
  const send = farEnd(dora);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchSignedIn(server, cem, `/directory/${dora.id}`);
  hardware.denied = ['audio'];
  await press('Video call');
  await press('Open settings');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Video call' })).toBeEnabled());
  expect(openSettings).toHaveBeenCalled();
  expect(await send(callCommands.ringing, {})).toEqual([]);

  hardware.denied = ['video'];
  await press('Video call');
  await see(/you are on voice only/);
  const [{ id: callId }] = await send(callCommands.ringing, {});
  await send(callCommands.decline, { callId });
  await see('Dora Lind declined the call.');
  expect(hardware.tracks).toMatchObject([{ kind: 'audio', isReleased: true }]);
});
