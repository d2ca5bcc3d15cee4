import { authRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { z } from 'zod';
import { Button, Notice, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api, ApiError } from '@/services/api';
import { chooseServer, serverAddress } from '@/services/http/serverAddress';
import { EntryPage } from './EntryPage';
import { useLinkValue } from './useLinkValue';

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

export function ServerChoice() {
  const [linkedServer, email] = [useLinkValue('server'), useLinkValue('email')];
  const form = useForm({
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
  return (
    <EntryPage title="Welcome to Muster" subtitle="Enter the address that your organisation gave you.">
      <TextField
        label="Server address"
        placeholder="team.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('address')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <Button label="Continue" loading={form.isPending} onPress={form.submit} />
    </EntryPage>
  );
}
