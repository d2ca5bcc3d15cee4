import { messagePath } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { RichText } from '@/components/mentions';
import { UnsavedChanges, useUnsaved } from '@/components/tasks/UnsavedChanges';
import { Button, Loaded, PageHeader, Screen, ScrollBody, Tag, Text, View } from '@/components/ui';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useIsOverOverview } from '@/hooks/tasks/useIsOverOverview';
import { useTask } from '@/hooks/tasks/useTask';
import { openPath } from '@/hooks/useOpen';
import { useOutbox } from '@/services/offline/outbox';
import { waitingChanges } from '@/services/tasks/changes';
import { useConnection } from '@/stores/connection';
import { Checklist } from './Checklist';
import { StatusButtons } from './StatusButtons';
import { TaskFacts } from './TaskFacts';
import { TaskFiles } from './TaskFiles';
import { TaskMenu } from './TaskMenu';
import { CommentComposer, TaskTimeline } from './TaskTimeline';
import { WhoHasDoneIt } from './WhoHasDoneIt';

/** Long enough for a new comment to take its place. */
const LAYOUT_MS = 100;

function WaitingTag({ taskId }: { taskId: string }) {
  const isWaiting = useOutbox(({ entries }) => waitingChanges(entries).has(taskId));
  const isOffline = useConnection(({ state }) => state === 'offline');
  return isWaiting && isOffline && <Tag label="Waiting to send" />;
}

export function TaskPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const { changes, isUnsent } = query;
  const body = useRef<ScrollView>(null);
  const besideList = !useIsOverOverview();
  useMarkSeen([id]);
  const hasUnsaved = useUnsaved(id).length > 0;
  return (
    <Screen
      header={
        <PageHeader back="/tasks" besideList={besideList} leading={<WaitingTag taskId={id} />}>
          {query.data && <TaskMenu key={id} task={query.data} />}
        </PageHeader>
      }
    >
      {!query.data && hasUnsaved ? (
        <ScrollBody>
          <UnsavedChanges taskId={id} />
        </ScrollBody>
      ) : (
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
                    variant="secondary"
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
      )}
    </Screen>
  );
}
