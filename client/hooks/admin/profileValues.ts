import type { Account } from '@muster/contract';

type Named = { id: string; name: string };

/** The profile as its fields on screen hold it, for a new person or an existing one. */
export const profileValuesOf = (account?: Account) => ({
  name: account?.name ?? '',
  email: account?.email ?? '',
  username: account?.username ?? '',
  employeeId: account?.employeeId ?? '',
  title: account?.title ?? '',
  department: account?.department ?? '',
  siteId: account?.siteId ? ({ id: account.siteId, name: account.siteName } as Named) : null,
  managerId: account?.managerId ? ({ id: account.managerId, name: account.manager?.name ?? '' } as Named) : null,
});
export type ProfileValues = ReturnType<typeof profileValuesOf>;

export const profileInputOf = ({ email, username, siteId, managerId }: ProfileValues) => ({
  email: email.trim() || null,
  username: username.trim() || null,
  siteId: siteId?.id ?? null,
  managerId: managerId?.id ?? null,
});
