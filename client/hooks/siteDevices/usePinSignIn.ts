import { siteSignInRoutes } from '@muster/contract';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { beginPinSession } from '@/services/siteDevices/resume';
import { asSiteDevice } from '@/services/siteDevices/thisDevice';
import { deviceToken } from '@/stores/siteDevice';
import { explainAtDevice, type PinPrompt } from './useIdentify';
import { usePinEntry } from './usePinEntry';

export const usePinSignIn = ({ claim, digits }: PinPrompt) =>
  usePinEntry(digits, async (pin) => {
    try {
      const body = { ...claim, pin, deviceToken: deviceToken(), client: CLIENT_KIND };
      await beginPinSession(await asSiteDevice(api(siteSignInRoutes.signIn, { body })), pin);
    } catch (error) {
      return explainAtDevice(error);
    }
  });
