import { submissionRoutes, type Submission } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { unsentEntries } from '@/services/forms/entries';
import { refetch } from '@/services/offline/cache';
import { askToConfirm } from '@/stores/prompts';

export const useDeleteDraft = () =>
  useAction(async (draft: Submission) => {
    if (!(await askToConfirm({ title: 'Delete this draft?', action: 'Delete', destructive: true }))) return;
    await api(submissionRoutes.discard, { params: { id: draft.id } });
    unsentEntries(draft.templateId, draft.fields, draft).remove();
    void refetch(submissionRoutes.list);
    goBack('/forms');
  });
