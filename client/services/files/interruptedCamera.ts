import { getPendingResultAsync, type ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';
import { storedValue } from '@/services/storage/storedValue';
import { usePath } from '@/stores/path';
import { askToConfirm } from '@/stores/prompts';

/** Set while the camera is open. It outlasts the app if Android closes that meanwhile, but not the sign-in. */
const cameraOpenAt = storedValue<{ path?: string }>('session:cameraOpenAt');

/** The screen whose photo was interrupted. It is given once. */
export function takeInterruptedPath(): string | undefined {
  const path = cameraOpenAt.read()?.path;
  if (path) cameraOpenAt.write({});
  return path;
}

async function keptPhoto(): Promise<ImagePickerResult | undefined> {
  // Asking also discards it, so one that an earlier person left is not offered after this person's interruption.
  const kept = await getPendingResultAsync().catch(() => null);
  if (!cameraOpenAt.read() || !kept || !('assets' in kept) || !kept.assets) return undefined;
  const message = 'Android closed Muster while the camera was open, but the photo was kept.';
  return (await askToConfirm({ title: 'Use the photo that you took?', message, action: 'Use photo' }))
    ? kept
    : undefined;
}

/** Android may close the app to make room for the camera. A photo that arrived after that is offered first. */
export async function withCameraRecovery(launch: () => Promise<ImagePickerResult>): Promise<ImagePickerResult> {
  if (Platform.OS !== 'android') return launch();
  const kept = await keptPhoto();
  cameraOpenAt.write({ path: usePath.getState().path });
  try {
    return kept || (await launch());
  } finally {
    cameraOpenAt.remove();
  }
}
