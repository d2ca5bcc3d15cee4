import type { Account, ImportReport, PeopleFilter } from '@muster/contract';
import { STATE_LABELS } from '@/components/credentials/credentialStates';

export const METHOD_LABELS: Record<Account['signInMethod'], string> = {
  password: 'Muster password',
  ldap: 'Work password',
  oidc: 'Single sign-on',
};

const { none, invited, expiring, expired, locked } = STATE_LABELS;

export const CREDENTIAL_FILTER_LABELS: Record<NonNullable<PeopleFilter['standing']>, string> = {
  neverSignedIn: 'Never signed in',
  none,
  invited,
  resetRequested: 'Asked for a reset',
  sponsorLeft: 'Sponsor has left',
  locked,
  expiring,
  expired,
};

export const describeImport = ({ created, updated, unchanged, absent }: Omit<ImportReport, 'problems'>) =>
  Object.entries({ created, updated, unchanged, disabled: absent })
    .flatMap(([kind, count]) => (count === undefined ? [] : `${count.toLocaleString()} ${kind}`))
    .join(', ');
