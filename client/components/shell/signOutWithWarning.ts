import { useOutbox } from '@/services/offline/outbox';
import { signOut } from '@/services/session/session';
import { storedKeys } from '@/services/storage/storedValue';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

/** What signing out would lose, if anything. */
export function unsentWarning(): string | null {
  const unsent = useOutbox.getState().entries.length;
  const hasDrafts = storedKeys('draft:').length > 0;
  if (unsent === 0) return hasDrafts ? 'Your drafts on this device will be lost.' : null;
  return `${countOf(unsent, 'unsent item')}${hasDrafts ? ' and your drafts' : ''} on this device will be lost.`;
}

export async function signOutWithWarning(): Promise<void> {
  const message = unsentWarning();
  if (!message || (await askToConfirm({ title: 'Sign out?', message, action: 'Sign out anyway', destructive: true }))) {
    await signOut();
  }
}
