import type { Task, TimelineEntry } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { AttachmentList } from '@/components/files/AttachmentList';
import { Photo } from '@/components/files/Photo';
import { RichText } from '@/components/mentions';
import { Avatar, Button, Chip, SectionLabel, Text, View } from '@/components/ui';
import { useTimeline } from '@/hooks/tasks/useTimeline';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { filesOf } from '@/services/tasks/requests';
import type { TaskChange } from '@/services/tasks/taskChange';
import { showsOtherPart } from '@/services/tasks/work';
import { formatWhen } from '@/utils/dates';
import { changeLabel } from './activityWording';

/** Fewer entries than this need no filter. */
const FILTER_FROM = 6;

function CommentRow({ entry: { actor, body, mentioned, attachments }, when }: { entry: TimelineEntry; when: string }) {
  return (
    <View className="flex-row gap-3 py-1">
      <Avatar of={actor!} size={32} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="medium">{actor!.name}</Text>
          <ExternalBadge person={actor!} />
          <Text size="detail" tone="muted">
            {when}
          </Text>
        </View>
        {!!body && <RichText text={body} mentioned={mentioned} />}
        <AttachmentList attachments={attachments} />
      </View>
    </View>
  );
}

function ChangeRow({ entry, shownFileIds, now }: { entry: TimelineEntry; shownFileIds: string[]; now: number }) {
  // Sending back and undoing each say all that happened.
  const main = entry.changes.find(({ field }) => field === 'review' || field === 'undo');
  const changes = (main ? [main] : entry.changes).map((change) => changeLabel(change, entry, now)).join(', ');
  return (
    <View className="gap-1">
      <Text
        size="detail"
        tone="muted"
      >{`${entry.actor?.name ?? 'Muster'} ${changes} · ${formatWhen(entry.createdAt, now)}`}</Text>
      {!!entry.body && <Text selectable>{entry.body}</Text>}
      {entry.attachments.map(
        (photo) =>
          !shownFileIds.includes(photo.fileId) && <Photo key={photo.fileId} photo={photo} width={64} height={64} />,
      )}
    </View>
  );
}

interface Props {
  task: Task;
  waiting: TaskChange[];
  isUnsent: boolean;
  children: ReactNode;
}

/** Comments and changes, oldest first, ending with the comments that wait to be sent. */
export function TaskTimeline({ task, waiting, isUnsent, children }: Props) {
  const [me, now] = [useMe(), useNow()];
  const [only, setOnly] = useState<'comments'>();
  const userId = showsOtherPart(task, me.id) ? task.part!.userId : undefined;
  const timeline = useTimeline(task.id, { only, userId }, !isUnsent);
  const unsent = waiting.flatMap((change): TimelineEntry[] => {
    const { changeId: id, at: createdAt } = change.origin;
    if (change.type !== 'comment' || timeline.items.some((entry) => entry.id === id)) return [];
    return [
      {
        id,
        actor: me,
        body: change.body,
        mentioned: change.mentioned,
        attachments: filesOf(change),
        changes: [],
        createdAt,
      },
    ];
  });
  // A photo that is still a step's answer is on show above. Only earlier ones are drawn here.
  const shownFileIds = task.checklist.flatMap((step) => step.attachments.map(({ fileId }) => fileId));
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <SectionLabel>Activity</SectionLabel>
        {(only || timeline.items.length >= FILTER_FROM) && (
          <Chip
            label="Comments only"
            selected={only !== undefined}
            onPress={() => setOnly(only ? undefined : 'comments')}
          />
        )}
      </View>
      {timeline.hasNextPage ? (
        <Button
          variant="ghost"
          label="Show earlier"
          loading={timeline.isFetchingNextPage}
          onPress={timeline.fetchNextPage}
        />
      ) : (
        <Text size="detail" tone="muted">{`Created · ${formatWhen(task.createdAt, now)}`}</Text>
      )}
      {timeline.isError && !timeline.data && (
        <Text size="detail" tone="muted">
          Earlier activity could not be loaded.
        </Text>
      )}
      {[...timeline.items]
        .reverse()
        .map((entry) =>
          entry.changes.length === 0 ? (
            <CommentRow key={entry.id} entry={entry} when={formatWhen(entry.createdAt, now)} />
          ) : (
            <ChangeRow key={entry.id} entry={entry} shownFileIds={shownFileIds} now={now} />
          ),
        )}
      {unsent.map((entry) => (
        <CommentRow key={entry.id} entry={entry} when="sending" />
      ))}
      <View className="-mt-2">{children}</View>
    </View>
  );
}
