import { chatRoutes, type Message } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

/** A message from the loaded history or, if it lies further back, from the server. */
export function useMessageById(id: string | undefined, loaded: Message[]): Message | undefined {
  const inHistory = loaded.find((message) => message.id === id);
  const fetched = useApiQuery(chatRoutes.message, { params: { id: id ?? '' } }, { enabled: !!id && !inHistory });
  return inHistory ?? fetched.data;
}
