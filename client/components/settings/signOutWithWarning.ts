import { useOutbox } from '@/services/offline/outbox';
import { signOut } from '@/services/session/session';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

export async function signOutWithWarning(): Promise<void> {
  const unsent = useOutbox.getState().entries.length;
  const message = `${countOf(unsent, 'unsent item')} on this device will be lost.`;
  const question = { title: 'Sign out?', message, action: 'Sign out anyway', destructive: true };
  if (unsent === 0 || (await askToConfirm(question))) await signOut();
}
