import { securityRoutes, type Enrolment } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { askToConfirm } from '@/stores/prompts';

/** The secret to enrol, and then the recovery codes, each of which is shown only once. */
export function useAuthenticatorSetup() {
  const [shown, show] = useState<Enrolment | { recoveryCodes: string[] }>();
  return {
    shown,
    begin: useAction(async () => show(await api(securityRoutes.beginEnrolment, {}))),
    enrol: async (ticket: string, code: string) => show(await api(securityRoutes.enrol, { body: { ticket, code } })),
    renew: useAction(async () => {
      const question = {
        title: 'Replace your recovery codes?',
        message: 'The old ones stop working.',
        action: 'Replace',
      };
      if (await askToConfirm(question)) show(await api(securityRoutes.renewRecoveryCodes, {}));
    }),
    close() {
      show(undefined);
      void refetch(securityRoutes.summary);
    },
  };
}
