import { useOutbox } from '@/services/offline/outbox';
import { signOut } from '@/services/session/session';
import { storedKeys } from '@/services/storage/storedValue';
import { askToConfirm } from '@/stores/prompts';
import { storedSiteSignIn, useIsSiteDevice } from '@/stores/siteDevice';
import { countOf } from '@/utils/text';

export const useLeaveLabel = () => (useIsSiteDevice() ? 'Switch person' : 'Sign out');

/** What signing out would lose, if anything. A site device loses nothing. */
export function unsentWarning(): string | null {
  if (storedSiteSignIn.read()) return null;
  const unsent = useOutbox.getState().entries.length;
  const hasDrafts = storedKeys('draft:').length > 0;
  if (unsent === 0) return hasDrafts ? 'Your drafts on this device will be lost.' : null;
  return `${countOf(unsent, 'unsent item')}${hasDrafts ? ' and your drafts' : ''} on this device will be lost.`;
}

/** Asks only if something would be lost. */
export async function confirmSignOut(title = 'Sign out?'): Promise<boolean> {
  const message = unsentWarning();
  return !message || askToConfirm({ title, message, action: 'Sign out anyway', destructive: true });
}

export async function signOutWithWarning(): Promise<void> {
  if (await confirmSignOut()) await signOut();
}
