import { messagePath, type Task } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { View as NativeView, type ScrollView } from 'react-native';
import { RichText } from '@/components/mentions';
import { TextButton } from '@/components/tasks/TextButton';
import { UnsavedChanges } from '@/components/tasks/UnsavedChanges';
import { Loaded, PageHeader, Screen, ScrollBody, Tag, View } from '@/components/ui';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useIsOverOverview } from '@/hooks/tasks/useIsOverOverview';
import { useTask } from '@/hooks/tasks/useTask';
import { useUnsaved } from '@/hooks/tasks/useUnsaved';
import { useMe } from '@/hooks/useMe';
import { openLink } from '@/hooks/useOpen';
import { useOutbox } from '@/services/offline/outbox';
import { waitingChanges } from '@/services/tasks/changes';
import type { TaskChange } from '@/services/tasks/taskChange';
import { showsOtherPart } from '@/services/tasks/work';
import { useConnection } from '@/stores/connection';
import { CommentComposer } from './CommentComposer';
import { Steps } from './Steps';
import { TaskFiles } from './TaskFiles';
import { TaskMenu } from './TaskMenu';
import { TaskSummary } from './TaskSummary';
import { TaskTimeline } from './TaskTimeline';
import { WhoHasDoneIt } from './WhoHasDoneIt';
import { WorkBar } from './WorkBar';

/** Long enough for a new comment to take its place. */
const LAYOUT_MS = 100;

function WaitingTag({ taskId }: { taskId: string }) {
  const isWaiting = useOutbox(({ entries }) => waitingChanges(entries).has(taskId));
  const isOffline = useConnection(({ state }) => state === 'offline');
  return isWaiting && isOffline && <Tag label="Waiting to send" />;
}

function TaskBody({ task, changes, isUnsent }: { task: Task; changes: TaskChange[]; isUnsent: boolean }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<NativeView>(null);
  const [isCommenting, setCommenting] = useState(false);
  const isOthers = showsOtherPart(task, useMe().id);
  // A manager may open a report's part of a published task, and nothing else of it.
  const seesOnlyPart = isOthers && !task.hasPeople;
  const reveal = useCallback(
    (target: NativeView) =>
      content.current && target.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y })),
    [],
  );
  const scrollToEnd = () => setTimeout(() => scroller.current?.scrollToEnd(), LAYOUT_MS);
  return (
    <>
      <ScrollBody ref={scroller}>
        <NativeView ref={content} collapsable={false}>
          <View className="gap-4">
            <TaskSummary task={task} />
            <UnsavedChanges taskId={task.id} />
            {!!task.description && <RichText text={task.description} />}
            {task.source && <TextButton label="See the message" onPress={() => openLink(messagePath(task.source!))} />}
            <Steps task={task} onReveal={reveal} />
            {isOthers ? (
              !seesOnlyPart && (
                <TextButton label="See the whole task" onPress={() => router.push(`/tasks/${task.id}`)} />
              )
            ) : (
              <WhoHasDoneIt task={task} />
            )}
            {!isUnsent && !isOthers && <TaskFiles task={task} />}
            <TaskTimeline task={task} waiting={changes} isUnsent={isUnsent}>
              {!isCommenting && !seesOnlyPart && (
                <TextButton label="Add a comment" onPress={() => (setCommenting(true), scrollToEnd())} />
              )}
            </TaskTimeline>
          </View>
        </NativeView>
      </ScrollBody>
      {isCommenting ? (
        <CommentComposer task={task} onClose={() => (setCommenting(false), scrollToEnd())} />
      ) : (
        <WorkBar task={task} />
      )}
    </>
  );
}

export function TaskPage() {
  const { id, userId } = useLocalSearchParams<{ id: string; userId?: string }>();
  const query = useTask(id, userId);
  const besideList = !useIsOverOverview() && !userId;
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
          {(task) => <TaskBody key={`${id}:${userId}`} task={task} changes={query.changes} isUnsent={query.isUnsent} />}
        </Loaded>
      )}
    </Screen>
  );
}
