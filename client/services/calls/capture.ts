import { askToConfirm } from '@/stores/prompts';
import { device } from './device';

/** Small enough to send to seven people at once. */
const PICTURE = { facingMode: 'user', width: 640, height: 360, frameRate: 24 };

export const captureCamera = () => device.capture({ video: PICTURE }).catch(() => null);
export const captureMicrophone = () => device.capture({ audio: true }).catch(() => null);

/** Resolves to whether the person wants another try at once. */
export async function promptForMicrophone(): Promise<boolean> {
  const { advice, open } = device.microphoneHelp;
  const agreed = await askToConfirm({
    title: 'Calls need your microphone',
    message: advice,
    action: open ? 'Open settings' : 'Try again',
  });
  if (agreed) await open?.();
  return agreed && !open;
}
