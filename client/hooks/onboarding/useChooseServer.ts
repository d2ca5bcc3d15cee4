import { authRoutes, serverChoiceSchema } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api, ApiError } from '@/services/api';
import { chooseServer, serverAddress } from '@/services/http/serverAddress';

export function useChooseServer(linkedServer: string, email: string) {
  return useForm({
    initial: { address: linkedServer || (serverAddress() ?? '') },
    schema: serverChoiceSchema({ allowsHttp: __DEV__ }),
    async onSubmit({ address }) {
      const answer = await api(authRoutes.organisation, {}, { baseURL: address }).catch(() => undefined);
      if (!authRoutes.organisation.response.safeParse(answer).success) {
        throw new ApiError({
          code: 'noServer',
          message: 'No Muster server answered there. Check the address and your connection.',
        });
      }
      chooseServer(address);
      router.replace({ pathname: '/sign-in', params: { email } });
    },
  });
}
