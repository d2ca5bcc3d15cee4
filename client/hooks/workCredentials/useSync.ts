import { ldapRoutes, MINUTE, type SyncPreview } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

const LONG_TIMEOUT = { timeout: 10 * MINUTE };

/** Previews an LDAP sync, and applies that preview. */
export function useSync() {
  const [reviewedCount, setReviewedCount] = useState(0);
  const preview = useMutation({ mutationFn: () => api(ldapRoutes.preview, {}, LONG_TIMEOUT) });
  const apply = useMutation({
    async mutationFn({ ticket, warning, counts }: SyncPreview) {
      const effects = [
        counts.leavers > 0 && `disable ${countOf(counts.leavers, 'person', 'people')}`,
        counts.moves > 0 && `move ${countOf(counts.moves, 'person', 'people')}`,
      ];
      const action = effects
        .filter(Boolean)
        .join(' and ')
        .replace(/^./, (first) => first.toUpperCase());
      if (warning && !(await askToConfirm({ title: `${action}?`, message: warning, action, destructive: true })))
        return;
      await api(ldapRoutes.sync, { body: { ticket, confirmed: !!warning } }, LONG_TIMEOUT);
      // A sync changes people wherever they are shown.
      await queryClient.invalidateQueries();
      preview.reset();
      setReviewedCount(0);
      toast.done('Sync finished');
    },
  });
  function loadPreview() {
    apply.reset();
    preview.mutate();
  }
  function onReviewed(changed: number) {
    setReviewedCount((count) => count + changed);
    loadPreview();
  }
  return { preview, apply, loadPreview, reviewedCount, onReviewed };
}
