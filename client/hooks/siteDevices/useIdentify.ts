import { isBadge, siteSignInRoutes, type PinClaim } from '@muster/contract';
import { useState } from 'react';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { api, hasCode, messageOf } from '@/services/api';
import { asSiteDevice } from '@/services/siteDevices/thisDevice';
import { deviceToken } from '@/stores/siteDevice';

export interface PinPrompt {
  claim: PinClaim;
  digits: number;
}

export const explainAtDevice = (error: unknown) =>
  hasCode(error, 'noConnection')
    ? 'Signing in needs a connection. Unsent work is safe on this device.'
    : messageOf(error);

/** Turns a username or a badge, typed or scanned, into the question for a PIN. */
export function useIdentify(onIdentified: (prompt: PinPrompt) => void) {
  const [problem, setProblem] = useState<string>();
  const { mutate, isPending } = useGuardedMutation(
    async (text: string) => {
      setProblem(undefined);
      const claim = isBadge(text) ? { badge: text } : { username: text };
      const body = { ...claim, deviceToken: deviceToken() };
      onIdentified({ claim, ...(await asSiteDevice(api(siteSignInRoutes.prompt, { body }))) });
    },
    (error) => setProblem(explainAtDevice(error)),
  );
  const run = (text: string) =>
    text.trim() ? mutate(text.trim()) : setProblem('Type your username, or scan your badge.');
  return { run, isPending, problem };
}
