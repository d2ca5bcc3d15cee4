import { siteSignInRoutes } from '@muster/contract';
import { repeatedPinSchema } from '@/hooks/security/usePin';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { beginPinSession } from '@/services/siteDevices/resume';
import { asSiteDevice } from '@/services/siteDevices/thisDevice';
import { deviceToken } from '@/stores/siteDevice';

const schema = siteSignInRoutes.firstPin.body.pick({ username: true, password: true }).and(repeatedPinSchema);

export const useFirstPin = () =>
  useForm({
    initial: { username: '', password: '', pin: '', again: '' },
    schema,
    async onSubmit({ again, ...slip }) {
      const body = { ...slip, deviceToken: deviceToken(), client: CLIENT_KIND };
      await beginPinSession(await asSiteDevice(api(siteSignInRoutes.firstPin, { body })), slip.pin);
    },
  });
