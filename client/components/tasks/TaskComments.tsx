import { taskRoutes } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { MessageRow } from '@/components/chat/MessageRow';
import { Button, Composer } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePages } from '@/hooks/useAnswer';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';

export function TaskComments({ taskId }: { taskId: string }) {
  const now = useNow();
  const comments = usePages(taskRoutes.comments, { params: { id: taskId }, query: {} }, { keep: true });
  return (
    <>
      {comments.hasNextPage && <Button kind="plain" label="Earlier comments" onPress={comments.fetchNextPage} />}
      {[...comments.items].reverse().map((comment) => (
        <MessageRow key={comment.id} now={now} message={{ ...comment, clientId: comment.id, sender: comment.author }} />
      ))}
    </>
  );
}

export function CommentComposer({ taskId }: { taskId: string }) {
  const [body, setBody] = useDraft(`task:${taskId}`);
  const send = useAction(async () => {
    await api(taskRoutes.comment, { params: { id: taskId }, body: { id: randomUUID(), body } });
    setBody('');
    await refetch(taskRoutes.comments, { params: { id: taskId } });
  });
  return (
    <Composer
      placeholder="Comment"
      maxLength={4000}
      value={body}
      onChangeText={setBody}
      ready={!send.isPending && body.trim() !== ''}
      onSend={send.run}
    />
  );
}
