import { workCredentialRoutes, type RouteInput } from '@muster/contract';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

/** Asks before settings are saved that would leave people with no way to sign in. */
export async function confirmLockouts(
  query: RouteInput<typeof workCredentialRoutes.lockouts>['query'],
): Promise<boolean> {
  const { people, lacksProvider } = await api(workCredentialRoutes.lockouts, { query });
  if (people === 0 && !lacksProvider) return true;
  return askToConfirm({
    title: `${people > 0 ? countOf(people, 'person', 'people') : 'Synced people'} will not be able to sign in`,
    message: lacksProvider
      ? 'Synced people may use only single sign-on, and that would be off.'
      : 'They have no Muster password. To give someone one, unlink their account first.',
    action: 'Save anyway',
    destructive: true,
  });
}
