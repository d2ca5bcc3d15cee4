import { MAX_COMMENT_LENGTH, type Task, type TimelineEntry } from '@muster/contract';
import { useState } from 'react';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { contentOf, EMPTY_DRAFT, MentionComposer, RichText, useMentionDraft } from '@/components/mentions';
import { changeLabel } from '@/components/tasks/wording';
import { Avatar, Button, Chip, Icon, Notice, SectionLabel, Text, View } from '@/components/ui';
import { useTimeline } from '@/hooks/tasks/useTimeline';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { queueChange } from '@/services/tasks/changes';
import type { TaskChange } from '@/services/tasks/pending';
import { formatMoment } from '@/utils/dates';

function CommentRow({ entry: { actor, body, mentioned }, when }: { entry: TimelineEntry; when: string }) {
  return (
    <View className="flex-row gap-3">
      <Avatar of={actor!} size={32} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="medium">{actor!.name}</Text>
          <ExternalBadge person={actor!} />
          <Text size="detail" tone="muted">
            {when}
          </Text>
        </View>
        <RichText text={body} mentioned={mentioned} />
      </View>
    </View>
  );
}

function ChangeRow({ text, reason }: { text: string; reason?: string }) {
  return (
    <View className="flex-row gap-3">
      <View className="w-8 items-center">
        <Icon name="history" size={18} />
      </View>
      <View className="flex-1">
        <Text size="detail" tone="muted">
          {text}
        </Text>
        {!!reason && <Text selectable>{reason}</Text>}
      </View>
    </View>
  );
}

/** Comments and changes, oldest first, ending with the comments that wait to be sent. */
export function TaskTimeline({ task, waiting, isUnsent }: { task: Task; waiting: TaskChange[]; isUnsent: boolean }) {
  const me = useMe();
  const now = useNow();
  const [only, setOnly] = useState<'comments'>();
  const timeline = useTimeline(task.id, only, !isUnsent);
  const unsent = waiting.flatMap((change): TimelineEntry[] => {
    const { changeId: id, at: createdAt } = change.origin;
    if (change.type !== 'comment' || timeline.items.some((entry) => entry.id === id)) return [];
    return [{ id, actor: me, body: change.body, mentioned: change.mentioned, changes: [], attachments: [], createdAt }];
  });
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between">
        <SectionLabel>Activity</SectionLabel>
        <Chip
          label="Comments only"
          selected={only !== undefined}
          onPress={() => setOnly(only ? undefined : 'comments')}
        />
      </View>
      {timeline.hasNextPage ? (
        <Button
          variant="ghost"
          label="Show earlier"
          loading={timeline.isFetchingNextPage}
          onPress={timeline.fetchNextPage}
        />
      ) : (
        <ChangeRow text={`Created · ${formatMoment(task.createdAt, now)}`} />
      )}
      {timeline.isError && !timeline.data && <Notice variant="info" text="Earlier activity could not be loaded." />}
      {[...timeline.items].reverse().map((entry) => {
        const when = formatMoment(entry.createdAt, now);
        if (entry.changes.length === 0) return <CommentRow key={entry.id} entry={entry} when={when} />;
        const deeds = entry.changes.map((change) => changeLabel(change, now)).join(', ');
        return (
          <ChangeRow key={entry.id} text={`${entry.actor?.name ?? 'Muster'} ${deeds} · ${when}`} reason={entry.body} />
        );
      })}
      {unsent.map((entry) => (
        <CommentRow key={entry.id} entry={entry} when="sending" />
      ))}
    </View>
  );
}

export function CommentComposer({ task, onSent }: { task: Task; onSent(): void }) {
  const [draft, setDraft] = useMentionDraft(`task:${task.id}`);
  const people = task.assignee && task.assignee.id !== task.creatorId ? [task.creator, task.assignee] : [task.creator];
  function send() {
    const { body, mentioned } = contentOf(draft);
    queueChange(task, { type: 'comment', body, mentioned });
    setDraft(EMPTY_DRAFT);
    onSent();
  }
  return (
    <MentionComposer
      draft={draft}
      onChange={setDraft}
      {...(task.assigneeGroupId ? { groupId: task.assigneeGroupId } : { people })}
      placeholder="Add a comment"
      maxLength={MAX_COMMENT_LENGTH}
      onSend={send}
    />
  );
}
