import { HOUR, isUnfinished, MINUTE, shiftDay, viewerStatus, type PersonRef, type Task } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { MemberSheet } from '@/components/tasks/editor/AssigneeField';
import { TemplateSheet } from '@/components/tasks/editor/Templates';
import { ReasonSheet } from '@/components/tasks/ReasonSheet';
import { ActionMenu, Button, IconButton } from '@/components/ui';
import { changeStatus, changeStatusWithUndo } from '@/hooks/tasks/statusActions';
import { useClaimTask } from '@/hooks/tasks/useClaimTask';
import { useHandBackTask } from '@/hooks/tasks/useHandBackTask';
import { useSnoozeTask } from '@/hooks/tasks/useSnoozeTask';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { queueDelete, queueEdit, queueStatus } from '@/services/tasks/changes';
import { BLANK_DRAFT, draftOf, prefilledDraft } from '@/services/tasks/draft';
import { canWorkOn, opensLater, showsOtherPart } from '@/services/tasks/work';
import { toast } from '@/services/toast';
import { dayOf, localMoment } from '@/utils/dates';
import { CouldNotSheet } from './WorkBar';

const SNOOZES: Record<string, (now: number) => number> = {
  'In 15 minutes': (now) => now + 15 * MINUTE,
  'In 1 hour': (now) => now + HOUR,
  'In 3 hours': (now) => now + 3 * HOUR,
  'Tomorrow morning': (now) => localMoment(shiftDay(dayOf(now), 1), '09:00').getTime(),
};

export function TaskMenu({ task }: { task: Task }) {
  const [open, setOpen] = useState<'menu' | 'snooze' | 'handBack' | 'couldNot' | 'template' | 'give'>();
  const closer = (name: typeof open) => () => setOpen((current) => (current === name ? undefined : current));
  const { can, id } = task;
  const isOpen = isUnfinished(task.status);
  const [snooze, claim, handBack] = [useSnoozeTask(task), useClaimTask(task), useHandBackTask(task)];
  const [viewerId, now] = [useMe().id, useNow()];
  const isToDo = task.isMine && canWorkOn(task) && isUnfinished(viewerStatus(task));
  // Work on an unclaimed task starts by claiming it, so that the others see who is on it.
  const canStart = isToDo && viewerStatus(task) === 'open' && !can.claim && !opensLater(task, now);
  function remove(scope: 'task' | 'series') {
    goBack('/tasks');
    queueDelete(task, scope);
  }
  function stopRepeating() {
    queueEdit(task, { repeat: null });
    toast.done('It no longer repeats', { label: 'Undo', onPress: () => queueEdit(task, { repeat: task.repeat }) });
  }
  // A site's copy of a published task is not edited, but its leads choose who does it.
  const canGive = !!task.publicationId && can.manage && isOpen && task.groupMode === 'anyone';
  const group = { id: task.assigneeGroupId!, name: task.groupName! };
  function giveTo(person: PersonRef | null) {
    const fields = { assigneeUserId: person?.id ?? null, assigneeGroupId: group.id, groupMode: task.groupMode };
    queueEdit(task, fields, { names: { assignee: person, groupName: group.name } });
  }
  function duplicate() {
    prefilledDraft.write({ draft: { ...draftOf(task), due: BLANK_DRAFT.due, repeat: null } });
    router.push(`/tasks/new?draft=${id}`);
  }
  if (showsOtherPart(task, viewerId)) return null;
  return (
    <>
      {canStart && <Button variant="ghost" label="Start" onPress={() => queueStatus(task, 'inProgress')} />}
      {canGive && <Button variant="ghost" label="Give to…" onPress={() => setOpen('give')} />}
      {can.manage && !task.publicationId && (
        <IconButton name="edit" label="Edit task" onPress={() => router.push(`/tasks/${id}/edit`)} />
      )}
      <IconButton name="more-vert" label="Task options" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionMenu
          title={task.title}
          onClose={closer('menu')}
          items={[
            canWorkOn(task) &&
              viewerStatus(task) === 'inProgress' && {
                label: 'Pause',
                icon: 'pause',
                onPress: () => queueStatus(task, 'open'),
              },
            isToDo && { label: 'Snooze reminder…', icon: 'snooze', onPress: () => setOpen('snooze') },
            can.release && { label: 'Release', icon: 'people-outline', onPress: () => claim.run('release') },
            canGive &&
              task.assignee &&
              !can.release && { label: 'Leave it to anyone', icon: 'people-outline', onPress: () => giveTo(null) },
            isToDo && can.claim && { label: 'Can’t do it…', icon: 'block', onPress: () => setOpen('couldNot') },
            isOpen && can.handBack && { label: 'Hand back…', icon: 'undo', onPress: () => setOpen('handBack') },
            { label: 'Duplicate', icon: 'content-copy', onPress: duplicate },
            { label: 'Save as a template', icon: 'library-books', onPress: () => setOpen('template') },
            can.edit &&
              task.repeat && {
                label: 'Stop repeating',
                icon: 'event-busy',
                onPress: stopRepeating,
              },
            isOpen &&
              can.close && {
                label: 'Close for everyone',
                icon: 'done-all',
                onPress: () => changeStatus(task, 'done', 'task'),
              },
            isOpen &&
              can.edit && {
                label: 'Cancel task',
                icon: 'block',
                onPress: () => changeStatusWithUndo(task, 'cancelled', 'task'),
              },
            can.delete && {
              label: task.repeat ? 'Delete this one' : 'Delete',
              icon: 'delete-outline',
              destructive: true,
              onPress: () => remove('task'),
            },
            can.delete &&
              task.repeat && {
                label: 'Delete and stop repeating',
                icon: 'delete-sweep',
                destructive: true,
                onPress: () => remove('series'),
              },
          ]}
        />
      )}
      {open === 'snooze' && (
        <ActionMenu
          title="Remind me"
          onClose={closer('snooze')}
          items={Object.keys(SNOOZES).map((label) => ({
            label,
            icon: 'snooze',
            onPress: () => snooze.run(SNOOZES[label]!(Date.now())),
          }))}
        />
      )}
      {open === 'handBack' && (
        <ReasonSheet
          title="Hand this task back"
          message={`It returns to ${task.groupName ?? task.creator.name}, with your reason.`}
          action="Hand back"
          onSubmit={handBack}
          onClose={closer('handBack')}
        />
      )}
      {open === 'couldNot' && (
        <CouldNotSheet
          onSubmit={(reason) => queueStatus(task, 'cancelled', 'mine', reason)}
          onClose={closer('couldNot')}
        />
      )}
      {open === 'give' && <MemberSheet group={group} onChoose={giveTo} onClose={closer('give')} />}
      {open === 'template' && <TemplateSheet start={draftOf(task)} onClose={closer('template')} />}
    </>
  );
}
