import { View } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, IconButton, Text, Touchable } from '@/components/ui';
import type { ShownMessage } from '@/hooks/chat/useChatHistory';
import { discardEntry, retryEntry } from '@/services/offline/outbox';
import { formatRecent } from '@/utils/dates';

export function MessageRow({
  message: { sender, body, createdAt, unsent },
  now,
}: {
  message: ShownMessage;
  now: number;
}) {
  return (
    <View className="flex-row gap-3 px-4 py-2">
      <Avatar of={sender} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="medium" numberOfLines={1} className="shrink">
            {sender.name}
          </Text>
          <ExternalBadge person={sender} />
          <Text size="detail" tone="muted">
            {unsent ? !unsent.problem && 'sending' : formatRecent(createdAt, now)}
          </Text>
        </View>
        <Text selectable tone={unsent ? 'muted' : 'ink'}>
          {body}
        </Text>
        {unsent?.problem && (
          <View className="flex-row items-center">
            <Touchable onPress={() => retryEntry(unsent)} className="min-h-11 flex-1 justify-center">
              <Text size="detail" weight="medium" tone="danger">
                failed – tap to retry
              </Text>
              <Text size="detail" tone="muted">
                {unsent.problem.message}
              </Text>
            </Touchable>
            <IconButton
              name="delete-outline"
              label="Discard message"
              colour="muted"
              onPress={() => discardEntry(unsent)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
