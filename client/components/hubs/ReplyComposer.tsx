import { MAX_REPLY_LENGTH } from '@muster/contract';
import { Composer } from '@/components/ui';
import { useSendReply } from '@/hooks/hubs/useSendReply';

export function ReplyComposer({ postId, onSent }: { postId: string; onSent(): void }) {
  const { body, change, send } = useSendReply(postId, onSent);
  return (
    <Composer
      placeholder="Write a reply"
      maxLength={MAX_REPLY_LENGTH}
      value={body}
      onChangeText={change}
      ready={!send.isPending && body.trim() !== ''}
      onSend={send.run}
    />
  );
}
