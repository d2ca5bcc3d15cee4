import { countUnread, GENERAL, type Chat } from '@muster/contract';
import { Button, CountBadge, IconButton, Notice, Row, Sheet, Tag, TextField, View } from '@/components/ui';
import { useCreateTopic } from '@/hooks/chat/useCreateTopic';
import { useToggleTopicArchived } from '@/hooks/chat/useToggleTopicArchived';
import { readMarkOf } from '@/services/chat/chatCache';

interface Props {
  group: Chat;
  onOpen(topicId: string | null): void;
  onClose(): void;
}

export function NewTopicSheet({ group, onOpen, onClose }: Props) {
  const form = useCreateTopic(group.id, onOpen);
  return (
    <Sheet title="New topic" onClose={onClose}>
      <TextField autoFocus label="Topic name" onSubmitEditing={form.submit} {...form.field('name')} />
      <Notice text={form.problem} />
      <Button label="Create topic" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

/** Every topic, the archived ones last. Admins archive and restore here. */
export function TopicsSheet({ group, onOpen, onNew, onClose }: Props & { onNew(): void }) {
  const toggle = useToggleTopicArchived(group.id);
  const unreadIn = (topicId: string | null) => <CountBadge count={countUnread([readMarkOf(group, topicId)])} />;
  return (
    <Sheet title="Topics" onClose={onClose}>
      <View className="-mx-4">
        <Row title={GENERAL} trailing={unreadIn(null)} onPress={() => onOpen(null)} />
        {[...group.topics]
          .sort((a, b) => Number(a.archived) - Number(b.archived))
          .map((topic) => (
            <Row
              key={topic.id}
              title={topic.name}
              titleExtra={topic.archived && <Tag label="Archived" />}
              trailing={unreadIn(topic.id)}
              action={
                group.can.manage && (
                  <IconButton
                    name={topic.archived ? 'restore' : 'archive'}
                    label={`${topic.archived ? 'Restore' : 'Archive'} ${topic.name}`}
                    color="muted"
                    onPress={() => toggle.run(topic)}
                  />
                )
              }
              onPress={() => onOpen(topic.id)}
            />
          ))}
      </View>
      {group.can.manage && !group.archived && (
        <Button variant="secondary" icon="add" label="New topic" onPress={onNew} />
      )}
    </Sheet>
  );
}
