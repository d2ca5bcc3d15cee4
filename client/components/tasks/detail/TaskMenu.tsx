import { HOUR, isUnfinished, MINUTE, viewerStatus, type Task } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { closeUnlessDirty } from '@/components/tasks/closeUnlessDirty';
import { TemplateSheet } from '@/components/tasks/editor/Templates';
import { ActionMenu, Button, IconButton, Notice, Sheet, Text, TextField } from '@/components/ui';
import { useHandBackTask } from '@/hooks/tasks/useHandBackTask';
import { useSnoozeTask } from '@/hooks/tasks/useSnoozeTask';
import { goBack } from '@/hooks/useOpen';
import { queueDelete, queueEdit, queueStatus } from '@/services/tasks/changes';
import { BLANK_DRAFT, draftOf, prefilledDraft } from '@/services/tasks/draft';
import { toast } from '@/services/toast';
import { addDays, dayOf, localMoment } from '@/utils/dates';

function HandBackSheet({ task, onClose }: { task: Task; onClose(): void }) {
  const form = useHandBackTask(task, onClose);
  return (
    <Sheet title="Hand this task back" onClose={closeUnlessDirty(form, onClose)}>
      <Text tone="muted">It returns to {task.groupName ?? task.creator.name}, with your reason.</Text>
      <TextField multiline autoFocus label="Reason" {...form.field('reason')} />
      <Notice text={form.problem} />
      <Button label="Hand back" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

const SNOOZES: Record<string, (now: number) => number> = {
  'In 15 minutes': (now) => now + 15 * MINUTE,
  'In 1 hour': (now) => now + HOUR,
  'In 3 hours': (now) => now + 3 * HOUR,
  'Tomorrow morning': (now) => localMoment(addDays(dayOf(now), 1), '09:00').getTime(),
};

export function TaskMenu({ task }: { task: Task }) {
  const [open, setOpen] = useState<'menu' | 'snooze' | 'handBack' | 'template'>();
  const closer = (name: typeof open) => () => setOpen((current) => (current === name ? undefined : current));
  const { can, id } = task;
  const isOpen = isUnfinished(task.status);
  const snooze = useSnoozeTask(task);
  function remove(scope: 'task' | 'series') {
    goBack('/tasks');
    queueDelete(task, scope);
  }
  function stopRepeating() {
    queueEdit(task, { repeat: null });
    toast.done('It no longer repeats', { label: 'Undo', onPress: () => queueEdit(task, { repeat: task.repeat }) });
  }
  function duplicate() {
    prefilledDraft.write({ draft: { ...draftOf(task), due: BLANK_DRAFT.due, repeat: null } });
    router.push(`/tasks/new?draft=${id}`);
  }
  return (
    <>
      {task.isMine && isUnfinished(viewerStatus(task)) && (
        <IconButton name="snooze" label="Snooze reminder" onPress={() => setOpen('snooze')} />
      )}
      {can.manage && <IconButton name="edit" label="Edit task" onPress={() => router.push(`/tasks/${id}/edit`)} />}
      <IconButton name="more-vert" label="Task options" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionMenu
          title={task.title}
          onClose={closer('menu')}
          items={[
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
                onPress: () => queueStatus(task, 'done', 'task'),
              },
            isOpen &&
              (task.groupMode === 'everyone' ? can.close : can.changeStatus) && {
                label: 'Cancel task',
                icon: 'block',
                onPress: () => queueStatus(task, 'cancelled', 'task'),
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
      {open === 'handBack' && <HandBackSheet task={task} onClose={closer('handBack')} />}
      {open === 'template' && <TemplateSheet start={draftOf(task)} onClose={closer('template')} />}
    </>
  );
}
