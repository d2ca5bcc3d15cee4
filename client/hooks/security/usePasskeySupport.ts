import { passkeyRoutes } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { api, messageOf } from '@/services/api';
import { getPasskey, passkeyObstacle } from '@/services/session/passkeyDevice';
import { useOrganisation } from './useOrganisation';

const NO_DOMAIN = 'Passkeys need this server to have an https address with a host name. Ask your administrator.';

export function usePasskeySupport() {
  const support = useOrganisation().data?.passkeys;
  const obstacle = support ? passkeyObstacle(support) : support === null ? NO_DOMAIN : null;
  return { isAvailable: !!support && !obstacle, obstacle };
}

export const askForPasskey = async () => getPasskey(await api(passkeyRoutes.challenge, {}));

/** A button's request whose failure is shown beside it. */
export function usePasskeyAction<Input = void>(perform: (input?: Input) => Promise<unknown>) {
  const { mutate, isPending, error } = useMutation({ mutationFn: (input?: Input) => perform(input) });
  return { run: mutate, isPending, problem: error && messageOf(error) };
}
