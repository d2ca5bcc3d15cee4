import type { Account } from '@muster/contract';
import { CredentialTag } from './credentialStates';

export function AccountAccess({ account }: { account: Account }) {
  return <CredentialTag state={account.credentialState} />;
}
