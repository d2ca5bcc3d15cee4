import { chatRoutes, type Topic } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

export const useToggleTopicArchived = (id: string) =>
  useAction(({ id: topicId, archived }: Topic) =>
    api(chatRoutes.archiveTopic, { params: { id, topicId }, body: { archived: !archived } }),
  );
