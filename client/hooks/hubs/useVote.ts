import { postRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storePost } from '@/services/hubs/live';

export const useVote = (id: string) =>
  useAction(async (optionIndex: number) =>
    storePost(await api(postRoutes.vote, { params: { id }, body: { optionIndex } })),
  );
