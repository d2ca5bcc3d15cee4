import { MAX_REPLY_LENGTH } from '@muster/contract';
import { Composer } from '@/components/ui';
import { useSendReply } from '@/hooks/hubs/useSendReply';

export function ReplyComposer({ postId, onSent }: { postId: string; onSent(): void }) {
  const { body, change, isPending, send } = useSendReply(postId, onSent);
  return (
    <Composer
      placeholder="Write a reply"
      maxLength={MAX_REPLY_LENGTH}
      value={body}
      onChangeText={change}
      ready={!isPending && body.trim() !== ''}
      onSend={send}
    />
  );
}
