import { backgroundWorkRoutes } from '@muster/contract';
import { useState } from 'react';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';

export function useTestMail() {
  const [outcome, setOutcome] = useState<{ to: string; problem: string | null }>();
  const form = useForm({
    initial: { to: useMe().email ?? '' },
    schema: backgroundWorkRoutes.sendTestMail.body,
    async onSubmit(body) {
      setOutcome(undefined);
      setOutcome({ ...body, ...(await api(backgroundWorkRoutes.sendTestMail, { body })) });
    },
  });
  return { form, outcome };
}
