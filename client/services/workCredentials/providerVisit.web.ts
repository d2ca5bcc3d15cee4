import { router } from 'expo-router';
import { useIntendedPath } from '@/stores/intendedPath';
import type { Returned } from './providerVisit';

const KEY = 'muster:sso';

/** Leaves for the provider's page. Session storage belongs to this tab alone, which binds the attempt to it. */
export async function visitProvider(url: string, attempt: string): Promise<undefined> {
  sessionStorage.setItem(KEY, JSON.stringify({ attempt, path: useIntendedPath.getState().path }));
  window.location.assign(url);
}

export function takeReturnedVisit(): Returned | undefined {
  const { href: address, hash } = window.location;
  if (!hash.startsWith('#sso=')) return undefined;
  const { attempt = '', path = null } = JSON.parse(sessionStorage.getItem(KEY) ?? '{}');
  sessionStorage.removeItem(KEY);
  // The router owns the address bar, and accepts a change only once it has mounted.
  setTimeout(() => router.setParams({ '#': '' }));
  useIntendedPath.setState({ path });
  return { attempt, address };
}
