import type { Account, ImportCounts, PeopleFilter } from '@muster/contract';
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

export const describeImport = ({ created, updated, unchanged, absent, disabledByStatus = 0 }: ImportCounts) =>
  Object.entries({
    created,
    updated: updated - disabledByStatus,
    unchanged,
    disabled: (absent ?? 0) + disabledByStatus || absent,
  })
    .flatMap(([kind, count]) => (count === undefined ? [] : `${count.toLocaleString()} ${kind}`))
    .join(', ');
