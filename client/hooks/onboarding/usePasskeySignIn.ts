import { passkeyRoutes, type PasskeyAssertion } from '@muster/contract';
import { useEffect, useState } from 'react';
import { askForPasskey, usePasskeyAction, usePasskeySupport } from '@/hooks/security/usePasskeySupport';
import { api } from '@/services/api';
import { createPasskey, offerPasskeyAutofill } from '@/services/session/passkeyDevice';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import type { OnAnswer } from './useSignInSteps';

/** With a passkey alone, or with a `ticket` as the second step. */
export function usePasskeySignIn(
  onAnswer: OnAnswer,
  { ticket, autofill = false }: { ticket?: string; autofill?: boolean },
) {
  const [wasAutofillUsed, setAutofillUsed] = useState(false);
  const action = usePasskeyAction(async (chosen?: PasskeyAssertion) => {
    setAutofillUsed(!!chosen);
    const passkey = chosen ?? (await askForPasskey());
    await onAnswer(await api(passkeyRoutes.signIn, { body: { passkey, ticket, client: CLIENT_KIND } }));
  });
  const { run, isPending } = action;
  // A browser runs one passkey request at a time, and would suggest a refused passkey again.
  const offers = usePasskeySupport().isAvailable && autofill && !isPending && !wasAutofillUsed;
  useEffect(
    () => (offers ? offerPasskeyAutofill(() => api(passkeyRoutes.challenge, {}), run) : undefined),
    [offers, run],
  );
  return action;
}

export const useEnrolPasskey = (onAnswer: OnAnswer, ticket: string) =>
  usePasskeyAction(async () => {
    const passkey = await createPasskey(await api(passkeyRoutes.enrolmentOptions, { body: { ticket } }));
    await onAnswer(await api(passkeyRoutes.enrol, { body: { ticket, passkey, client: CLIENT_KIND } }));
  });
