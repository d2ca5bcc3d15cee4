import { messagePath, type Task } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { RichText } from '@/components/mentions';
import { WhoHasDoneIt } from '@/components/taskTracking/WhoHasDoneIt';
import { Button, Checkbox, Loaded, PageHeader, Screen, ScrollBody, SectionLabel, Tag, Text } from '@/components/ui';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useTask } from '@/hooks/tasks/useTask';
import { openPath } from '@/hooks/useOpen';
import { queueChange } from '@/services/tasks/changes';
import { isOffline } from '@/stores/connection';
import { isClosedEarly, StatusButtons, TaskMenu } from './TaskActions';
import { TaskFacts } from './TaskFacts';
import { TaskFiles } from './TaskFiles';
import { CommentComposer, TaskTimeline } from './TaskTimeline';
import { UnsavedChanges } from './UnsavedChanges';

/** Long enough for a new comment to take its place. */
const LAYOUT_MS = 100;

function Checklist({ task }: { task: Task }) {
  const { checklist } = task;
  if (checklist.length === 0) return null;
  return (
    <View>
      <SectionLabel>
        {task.myStatus ? 'My checklist' : 'Checklist'} · {checklist.filter((step) => step.done).length} of{' '}
        {checklist.length}
      </SectionLabel>
      {checklist.map(({ id: itemId, text, done }) => (
        <Checkbox
          key={itemId}
          strikes
          label={text}
          checked={done}
          disabled={!task.can.changeStatus || isClosedEarly(task)}
          onChange={(checked) => queueChange(task, { type: 'tick', itemId, done: checked })}
        />
      ))}
    </View>
  );
}

export function TaskPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const { changes, isUnsent } = query;
  const body = useRef<ScrollView>(null);
  useMarkSeen([id]);
  const waitingTag = changes.length > 0 && isOffline() && <Tag label="Waiting to send" />;
  return (
    <Screen
      header={
        <PageHeader back="/tasks" besideList leading={waitingTag}>
          {query.data && <TaskMenu key={id} task={query.data} />}
        </PageHeader>
      }
    >
      <Loaded query={query}>
        {(task) => (
          <View key={task.id} className="flex-1">
            <ScrollBody ref={body}>
              <Text role="heading" size="title" selectable>
                {task.title}
              </Text>
              <UnsavedChanges taskId={id} />
              <TaskFacts task={task} />
              <StatusButtons task={task} />
              {!!task.description && <RichText text={task.description} />}
              {task.source && (
                <Button
                  kind="secondary"
                  icon="chat-bubble-outline"
                  label="See the message"
                  className="self-start"
                  onPress={() => openPath(messagePath(task.source!))}
                />
              )}
              <Checklist task={task} />
              <WhoHasDoneIt task={task} />
              {!isUnsent && <TaskFiles task={task} />}
              <TaskTimeline task={task} waiting={changes} isUnsent={isUnsent} />
            </ScrollBody>
            <CommentComposer task={task} onSent={() => setTimeout(() => body.current?.scrollToEnd(), LAYOUT_MS)} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
