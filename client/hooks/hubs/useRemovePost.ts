import { postRoutes, type Post } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { dropPost } from '@/services/hubs/live';
import { askToConfirm } from '@/stores/prompts';

export const useRemovePost = (onRemoved?: () => void) =>
  useAction(async (post: Post) => {
    const message = 'Its replies and votes are removed too.';
    if (!(await askToConfirm({ title: 'Remove this post?', message, action: 'Remove', destructive: true }))) return;
    await api(postRoutes.remove, { params: { id: post.id } });
    dropPost(post);
    onRemoved?.();
  });
