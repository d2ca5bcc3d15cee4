// A phone's camera, photo editor and disk. Import this before the app.
import NodeFormData from 'form-data/lib/form_data';

const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const mockDisk = new Map();
let mockCount = 0;

/** Saves a new picture, as the camera does. */
function mockShoot() {
  const name = `IMG_${++mockCount}`;
  mockDisk.set(`file:///cache/${name}`, Buffer.from(PIXEL, 'base64'));
  return { uri: `file:///cache/${name}`, name: `${name}.jpg`, fileName: name, mime: 'image/jpeg', width: 1, height: 1 };
}
export const shoot = mockShoot;

export const unsentOnDisk = () => [...mockDisk.keys()].filter((uri) => uri.includes('/unsent/'));

export const sealedOnDisk = () => [...mockDisk].filter(([uri]) => uri.includes('/sealed/')).map(([, bytes]) => bytes);

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [mockShoot()] })),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => {
  const saved = jest.fn();
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: {
      saved,
      manipulate: (uri) => ({ renderAsync: async () => ({ saveAsync: async (options) => (saved(options), { uri }) }) }),
    },
  };
});

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.has(this.uri) || this.list().length > 0;
    }
    list = () => [...mockDisk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
    create() {}
    bytes = async () => new Uint8Array(mockDisk.get(this.uri));
    write = (bytes) => void mockDisk.set(this.uri, Buffer.from(bytes));
    delete = () => mockDisk.delete(this.uri);
    move({ uri }) {
      mockDisk.set(uri, mockDisk.get(this.uri));
      this.delete();
    }
  }
  // Each copy of the app has a folder of its own.
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache', document: `file:///app-${++mockCount}` } };
});

// React Native reads a part with a `uri` from the disk.
globalThis.FormData = class extends NodeFormData {
  append(field, value) {
    if (value.uri) super.append(field, mockDisk.get(value.uri), value.name);
    else super.append(field, value);
  }
};
