import { isUnfinished, viewerStatus, type Task, type TaskStatus } from '@muster/contract';
import { Button, View } from '@/components/ui';
import { useClaimTask } from '@/hooks/tasks/useClaimTask';
import { queueStatus } from '@/services/tasks/changes';

const MOVES: Record<TaskStatus, Partial<Record<TaskStatus, string>>> = {
  open: { inProgress: 'Start', done: 'Mark done' },
  inProgress: { open: 'Pause', done: 'Mark done' },
  done: { open: 'Reopen' },
  cancelled: { open: 'Reopen' },
};

/** Whether the creator has ended an `everyone` task before all had done it. */
export const isClosedEarly = ({ status, progress }: Task) =>
  progress !== null && (status === 'cancelled' || (status === 'done' && progress.done < progress.total));

/** The next steps for the viewer. `brief` leaves out all but claiming and finishing. */
export function StatusButtons({ task, brief }: { task: Task; brief?: boolean }) {
  const claim = useClaimTask(task);
  const isOpen = isUnfinished(task.status);
  const mayMove = task.can.changeStatus && !isClosedEarly(task) && (!brief || task.isMine);
  // Work on an unclaimed task starts by claiming it, so that the others see who is on it.
  const isOffered = (to: string) => to === 'done' || !(brief || (to === 'inProgress' && task.can.claim));
  const moves = Object.entries(mayMove ? MOVES[viewerStatus(task)] : {}).filter(([to]) => isOffered(to));
  return (
    <View className="flex-row flex-wrap gap-2 web:empty:hidden">
      {isOpen && task.can.claim && (
        <Button
          variant="secondary"
          label="Claim"
          className="grow"
          loading={claim.isPending}
          onPress={() => claim.run('claim')}
        />
      )}
      {isOpen && task.can.release && !brief && (
        <Button
          variant="secondary"
          label="Release"
          className="grow"
          loading={claim.isPending}
          onPress={() => claim.run('release')}
        />
      )}
      {moves.map(([status, label]) => (
        <Button
          key={status}
          variant={status === 'done' ? 'primary' : 'secondary'}
          label={task.myStatus && status === 'done' ? 'Mark my part done' : label}
          className="grow"
          onPress={() => queueStatus(task, status as TaskStatus)}
        />
      ))}
      {task.can.close && isClosedEarly(task) && !brief && (
        <Button
          variant="secondary"
          label="Reopen for everyone"
          className="grow"
          onPress={() => queueStatus(task, 'open', 'task')}
        />
      )}
    </View>
  );
}
