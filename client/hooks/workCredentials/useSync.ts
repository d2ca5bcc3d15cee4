import { ldapRoutes, MINUTE, type SyncPreview } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

const LONG_TIMEOUT = { timeout: 10 * MINUTE };

/** Previews an LDAP sync, and applies that preview. */
export function useSync() {
  const preview = useMutation({ mutationFn: () => api(ldapRoutes.preview, {}, LONG_TIMEOUT) });
  const apply = useMutation({
    async mutationFn({ ticket, warning, counts }: SyncPreview) {
      const action = `Disable ${countOf(counts.leavers, 'person', 'people')}`;
      if (warning && !(await askToConfirm({ title: `${action}?`, message: warning, action, destructive: true })))
        return;
      await api(ldapRoutes.sync, { body: { ticket, confirmed: !!warning } }, LONG_TIMEOUT);
      // A sync changes people wherever they are shown.
      await queryClient.invalidateQueries();
      preview.reset();
      toast.done('Sync finished');
    },
  });
  function loadPreview() {
    apply.reset();
    preview.mutate();
  }
  return { preview, apply, loadPreview };
}
