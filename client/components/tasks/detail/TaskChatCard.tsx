import { isOverdue, isUnfinished, type Task } from '@muster/contract';
import { dueLabel, personLabel, progressLabel, workLabel } from '@/components/tasks/wording';
import { Button, Icon, ProgressBar, Tag, Text, Touchable, View } from '@/components/ui';
import { changeStatusWithUndo } from '@/hooks/tasks/statusActions';
import { useClaimTask } from '@/hooks/tasks/useClaimTask';
import { useTask } from '@/hooks/tasks/useTask';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/hooks/useOpen';
import { canWorkOn, isClosedEarly, workOf } from '@/services/tasks/work';

const FRAME = 'mt-1 w-80 max-w-full gap-2 rounded-xl border border-hairline bg-base p-3';

function CardButtons({ task }: { task: Task }) {
  const claim = useClaimTask(task);
  return (
    <View className="flex-row gap-2">
      {/* An empty place is left, so that Finish does not move under the finger that claimed. */}
      <View className="flex-1">
        {task.can.claim && (
          <Button variant="secondary" label="Claim" loading={claim.isPending} onPress={() => claim.run('claim')} />
        )}
      </View>
      <View className="flex-1">
        <Button label="Finish" onPress={() => changeStatusWithUndo(task, 'done')} />
      </View>
    </View>
  );
}

export function TaskChatCard({ taskId }: { taskId: string }) {
  const { data: task, error, isGone } = useTask(taskId);
  const [now, viewerId] = [useNow(), useMe().id];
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
  const work = workOf(task, viewerId);
  const { status } = work;
  const isLate = isOverdue({ dueAt: task.dueAt, status }, now);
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
          <Tag label={workLabel(isClosedEarly(task) ? task : work, task)} />
          <Text size="detail" tone="muted">
            {progress ? progressLabel(progress) : task.assignee ? personLabel(task.assignee) : 'Unclaimed'}
          </Text>
        </View>
      </Touchable>
      {progress && <ProgressBar fraction={progress.done / progress.total} label={progressLabel(progress)} />}
      {task.isMine && canWorkOn(task) && isUnfinished(status) && <CardButtons task={task} />}
    </View>
  );
}
