import { postRoutes, type Post } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storePost } from '@/services/hubs/live';

export const useTogglePin = ({ id, pinned }: Post) =>
  useAction(async () => storePost(await api(pinned ? postRoutes.unpin : postRoutes.pin, { params: { id } })));
