import { viewerStatus } from '@muster/contract';
import { dueLabel, personLabel, progressLabel, STATUS_LABELS } from '@/components/tasks/wording';
import { Icon, ProgressBar, Tag, Text, Touchable, View } from '@/components/ui';
import { useTask } from '@/hooks/tasks/useTask';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/hooks/useOpen';
import { StatusButtons } from './StatusButtons';
import { isLateForViewer } from './TaskFacts';

const FRAME = 'mt-1 w-80 max-w-full gap-2 rounded-xl border border-hairline bg-base p-3';

export function TaskChatCard({ taskId }: { taskId: string }) {
  const { data: task, error, isGone } = useTask(taskId);
  const now = useNow();
  if (!task) {
    const absence = isGone
      ? 'This task was deleted or moved.'
      : error
        ? 'This task could not be loaded.'
        : 'Loading task…';
    return (
      <View className={FRAME}>
        <Text tone="muted">{absence}</Text>
      </View>
    );
  }
  const status = viewerStatus(task);
  const isLate = isLateForViewer(task, now);
  const { progress } = task;
  return (
    <View className={FRAME}>
      <Touchable onPress={() => openPath(`/tasks/${task.id}`)} className="min-h-11 gap-1.5">
        <View className="flex-row gap-2">
          <Icon
            name={status === 'done' ? 'check-circle' : 'task-alt'}
            size={20}
            color={status === 'done' ? 'success' : 'link'}
          />
          <Text weight="medium" className="min-w-0 flex-1">
            {task.title}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {!!task.dueAt && (
            <Text size="detail" tone={isLate ? 'danger' : 'muted'}>
              {isLate && 'Overdue · '}
              {dueLabel(task, now)}
            </Text>
          )}
          <Tag label={STATUS_LABELS[status]} />
          <Text size="detail" tone="muted">
            {progress ? progressLabel(progress) : task.assignee ? personLabel(task.assignee) : 'Unclaimed'}
          </Text>
        </View>
      </Touchable>
      {progress && <ProgressBar fraction={progress.done / progress.total} label={progressLabel(progress)} />}
      <StatusButtons brief task={task} />
    </View>
  );
}
