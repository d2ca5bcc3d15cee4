import { sealLeftWorkWith } from '@/services/session/session';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import { storedSiteSignIn, useSiteDevice } from '@/stores/siteDevice';

const load = () => import('@/services/siteDevices');

async function sealAndDeliver(signInId: string) {
  const { sealLeftWork, deliverLeftWork } = await load();
  await sealLeftWork(signInId);
  void deliverLeftWork();
}

/** Also finishes a change of person that a restart interrupted. */
async function start() {
  const left = useSession.getState().user ? undefined : storedSiteSignIn.read();
  await (left ? sealAndDeliver(left.id) : (await load()).deliverLeftWork());
}

/** On a site device, loads what a change of person needs while there is still a network to load it from. */
export function runSiteDevice(): void {
  sealLeftWorkWith(sealAndDeliver);
  if (useSiteDevice.getState().device) start().catch(toast.problem);
  useSiteDevice.subscribe(({ device }, before) => device && !before.device && start().catch(toast.problem));
}
