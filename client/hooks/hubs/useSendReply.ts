import { postRoutes } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { api, ApiError } from '@/services/api';
import { explainFailure } from '@/services/api/conflicts';
import { refetchThread } from '@/services/hubs/live';
import { toast } from '@/services/toast';

export function useSendReply(postId: string, onSent: () => void) {
  const [body, setBody] = useDraft(`post:${postId}`);
  // Kept with the text, so that sending again after a lost answer makes no second reply.
  const [keptId, keepId] = useDraft(`post:${postId}:id`);
  const latest = useRef(body);
  function change(text: string) {
    latest.current = text;
    setBody(text);
    if (!text) keepId('');
  }
  const send = useGuardedMutation(
    async (sent: string) => {
      const id = keptId || randomUUID();
      keepId(id);
      await api(postRoutes.reply, { params: { id: postId }, body: { id, body: sent } });
      keepId('');
      if (latest.current === sent) change('');
      await refetchThread(postId);
      onSent();
    },
    (error) => {
      if (error instanceof ApiError && !error.isTemporary) keepId('');
      toast.problem(explainFailure(error));
      void refetchThread(postId);
    },
  );
  return { body, change, isPending: send.isPending, send: () => send.mutate(body) };
}
