// react-native-incall-manager's choice of where a call is heard, as its Android and iOS sources have it.
import { Platform } from 'react-native';

export const audio = { connected: [], media: 'audio', chosen: undefined };

export const heardOn = () =>
  audio.chosen ??
  ['BLUETOOTH', 'WIRED_HEADSET'].find((headset) => audio.connected.includes(headset)) ??
  (audio.media === 'video' ? 'SPEAKER_PHONE' : 'EARPIECE');

export const fakeCallAudio = {
  start: jest.fn(({ media }) => Object.assign(audio, { media, chosen: undefined })),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  setForceSpeakerphoneOn(isOn) {
    if (isOn !== false) audio.chosen = isOn ? 'SPEAKER_PHONE' : undefined;
    else if (Platform.OS === 'android') audio.chosen = 'EARPIECE';
    else Object.assign(audio, { media: 'audio', chosen: undefined });
  },
  chooseAudioRoute: async (route) => audio.connected.includes(route) && (audio.chosen = route),
};
