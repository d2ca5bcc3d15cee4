import type { TokenScope } from '@muster/contract';

export const SCOPES: Record<TokenScope, { label: string; detail: string }> = {
  scim: { label: 'SCIM', detail: 'Entra or Okta adds, changes and disables staff.' },
  staffImport: { label: 'Staff import', detail: 'An HR system posts the staff file.' },
  tasks: { label: 'Tasks', detail: 'Another system creates tasks, and reads only those.' },
};
