import { postRoutes, type PostReply } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchThread } from '@/services/hubs/live';
import { askToConfirm } from '@/stores/prompts';

export const useRemoveReply = () =>
  useAction(async ({ id, postId }: PostReply) => {
    if (!(await askToConfirm({ title: 'Remove this reply?', action: 'Remove', destructive: true }))) return;
    await api(postRoutes.removeReply, { params: { id } });
    await refetchThread(postId);
  });
