// react-native-incall-manager's choice of where a call is heard, as its Android and iOS sources have it.
import { PermissionsAndroid, Platform } from 'react-native';

export const audio = { connected: [], media: 'audio', chosen: undefined };

// From Android 12, a Bluetooth headset is hidden from an app that has not been allowed to connect to it.
let seesBluetooth = Platform.OS !== 'android';
if (Platform.OS === 'android') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
    seesBluetooth ||= permission === PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
    return PermissionsAndroid.RESULTS.GRANTED;
  });
}
const isAvailable = (route) => audio.connected.includes(route) && (route !== 'BLUETOOTH' || seesBluetooth);

export const heardOn = () =>
  audio.chosen ??
  ['BLUETOOTH', 'WIRED_HEADSET'].find(isAvailable) ??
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
  chooseAudioRoute: async (route) => isAvailable(route) && (audio.chosen = route),
};
