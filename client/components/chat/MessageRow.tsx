import type { Message } from '@muster/contract';
import { View } from 'react-native';
import { RichText } from '@/components/mentions';
import { Avatar, Text } from '@/components/ui';
import { formatRecent } from '@/utils/dates';

/** A comment drawn as a message. */
export function MessageRow({
  message,
  now,
}: {
  message: Pick<Message, 'clientId' | 'sender' | 'body' | 'createdAt'>;
  now: number;
}) {
  return (
    <View className="flex-row gap-3 px-4 py-2">
      <Avatar of={message.sender} size={40} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">
          {message.sender.name} · {formatRecent(message.createdAt, now)}
        </Text>
        <RichText text={message.body} />
      </View>
    </View>
  );
}
