import { siteSignInRoutes } from '@muster/contract';
import { api, ApiError } from '@/services/api';
import { endSession } from '@/services/session/session';
import { setSharedComputer } from '@/services/storage/deviceStore';
import { useSession } from '@/stores/session';
import { deviceToken, keepSiteDevice, storedSiteSignIn } from '@/stores/siteDevice';
import { deliverLeftWork } from './deliver';
import { waitingParcels } from './parcels';
import { sealLeftWork } from './seal';

export async function enrolThisDevice(code: string): Promise<void> {
  const device = await api(siteSignInRoutes.enrol, { body: { code } });
  // A shared computer keeps nothing beyond its tab, and unsent work must outlast that.
  setSharedComputer(false);
  useSession.setState({ endedBecause: null });
  keepSiteDevice(device);
}

/** The token is kept until all that people left here has been handed in. */
async function becomeOrdinary(message: string) {
  endSession();
  const left = storedSiteSignIn.read();
  if (left) await sealLeftWork(left.id);
  await deliverLeftWork();
  if (waitingParcels().length > 0) return;
  keepSiteDevice(null);
  useSession.setState({ endedBecause: message });
}

/** Passes an answer on. If it says that this device was removed, the device becomes an ordinary one again. */
export async function asSiteDevice<Answer>(asking: Promise<Answer>): Promise<Answer> {
  const token = deviceToken();
  try {
    return await asking;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'deviceRemoved' && token === deviceToken())
      await becomeOrdinary(error.message);
    throw error;
  }
}

/** Takes up a new name or idle time. */
export async function refreshThisDevice(): Promise<void> {
  const token = deviceToken();
  const device = await asSiteDevice(api(siteSignInRoutes.describe, { body: { deviceToken: token } }));
  if (token === deviceToken()) keepSiteDevice({ ...device, deviceToken: token });
}
