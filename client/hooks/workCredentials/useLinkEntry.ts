import { ldapRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

/** Settles a review: this directory entry and this account are the same person. */
export const useLinkEntry = (onDone: () => void) =>
  useAction(async (body: { entryId: string; userId: string }) => {
    await api(ldapRoutes.link, { body });
    onDone();
  });
