import { postRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const useReplies = (postId: string) =>
  useRenewedWhileWatched(
    useApiPages(postRoutes.replies, { params: { id: postId }, query: {} }, { keep: true, alwaysFresh: true }),
  );
