import { postRoutes } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { api } from '@/services/api';
import { refetchThread } from '@/services/hubs/live';

export function useSendReply(postId: string, onSent: () => void) {
  const [body, setBody] = useDraft(`post:${postId}`);
  // Lasts until the text changes, so that sending again after a lost answer makes no second reply.
  const attemptId = useRef<string>(undefined);
  function change(text: string) {
    attemptId.current = undefined;
    setBody(text);
  }
  const send = useAction(async () => {
    const id = (attemptId.current ??= randomUUID());
    await api(postRoutes.reply, { params: { id: postId }, body: { id, body } });
    if (attemptId.current === id) change('');
    await refetchThread(postId);
    onSent();
  });
  return { body, change, send };
}
