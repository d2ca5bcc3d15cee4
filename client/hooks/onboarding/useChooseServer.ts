import { authRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { z } from 'zod';
import { useForm } from '@/hooks/useForm';
import { api, ApiError } from '@/services/api';
import { chooseServer, serverAddress } from '@/services/http/serverAddress';

const addressSchema = z.object({
  address: z
    .string()
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as team.example.com' }))
    .transform((url) => new URL(url).origin)
    .refine(
      (origin) => __DEV__ || origin.startsWith('https:'),
      'Muster needs an encrypted address, starting with https://',
    ),
});

export function useChooseServer(linkedServer: string, email: string) {
  return useForm({
    initial: { address: linkedServer || (serverAddress() ?? '') },
    schema: addressSchema,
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
