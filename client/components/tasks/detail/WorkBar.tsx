import { isUnfinished, missingSteps, type Task, type Work } from '@muster/contract';
import { useState } from 'react';
import { ActionBar } from '@/components/tasks/ActionBar';
import { ReasonSheet } from '@/components/tasks/ReasonSheet';
import { STATUS_ICONS, workLabel } from '@/components/tasks/wording';
import { Button, Icon, Text, View } from '@/components/ui';
import { changeStatus } from '@/hooks/tasks/statusActions';
import { useClaimTask } from '@/hooks/tasks/useClaimTask';
import { useChangesTo, useSteps } from '@/hooks/tasks/useTask';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { queueStatus } from '@/services/tasks/changes';
import { filesOf } from '@/services/tasks/requests';
import { typedKey, useTypedAnswers } from '@/services/tasks/typedAnswers';
import { isClosedEarly, opensLater, showsOtherPart, workOf } from '@/services/tasks/work';
import { formatMoment, formatWhen } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';
import { ReviewBar } from './ReviewBar';

export function CouldNotSheet({ onSubmit, onClose }: { onSubmit(reason: string): unknown; onClose(): void }) {
  return (
    <ReasonSheet
      title="Why can’t it be done?"
      message="It goes on record as not done, and whoever gave it sees your reason."
      action="Mark as not done"
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}

function UnfinishedBar({ task }: { task: Task }) {
  const now = useNow();
  const claim = useClaimTask(task);
  const [isGivingUp, setGivingUp] = useState(false);
  const steps = useSteps(task);
  const left = useTypedAnswers(
    (typed) => missingSteps({ checklist: steps }).filter((step) => !typed[typedKey(task, step)]).length,
  );
  const isEarly = opensLater(task, now);
  const hint = isEarly
    ? `Opens ${formatMoment(task.opensAt!, now)}`
    : left > 0 && `${countOf(left, 'required step')} left`;
  return (
    <ActionBar hint={hint}>
      {task.can.claim ? (
        <Button
          variant="secondary"
          label="Claim"
          className="flex-[2]"
          loading={claim.isPending}
          onPress={() => claim.run('claim')}
        />
      ) : (
        task.isMine && (
          <Button
            variant="secondary"
            label="Can’t do it"
            className="flex-[2]"
            disabled={isEarly}
            onPress={() => setGivingUp(true)}
          />
        )
      )}
      <Button
        label="Finish"
        className="flex-[3]"
        disabled={isEarly}
        onPress={() => changeStatus(task, 'done', 'mine', () => {})}
      />
      {isGivingUp && (
        <CouldNotSheet
          onSubmit={(reason) => queueStatus(task, 'cancelled', 'mine', reason)}
          onClose={() => setGivingUp(false)}
        />
      )}
    </ActionBar>
  );
}

/** The outcome takes the place of Finish, so that no button that undoes it comes under the finger. */
function EndedBar({ task, work, scope }: { task: Task; work: Work; scope: 'mine' | 'task' }) {
  const now = useNow();
  const photosLeft = useChangesTo(task.id, (change) => change.type === 'tick' && filesOf(change).length > 0).length;
  const isDone = work.status === 'done';
  const isWithdrawn = !!task.publicationId && task.status === 'cancelled' && !task.cause;
  return (
    <ActionBar
      hint={
        isDone && photosLeft > 0 && `${countOf(photosLeft, 'photo')} still to send. It counts from when you finished.`
      }
    >
      {((work.cause !== 'missed' && !isWithdrawn) || task.can.edit) && (
        <Button
          variant="secondary"
          label={scope === 'task' ? 'Reopen for everyone' : 'Reopen'}
          className="flex-[2]"
          onPress={() => queueStatus(task, 'open', scope)}
        />
      )}
      <View role="status" className="min-h-[46px] flex-[3] flex-row items-center justify-center gap-2 px-4">
        <Icon name={STATUS_ICONS[work.status]} size={20} color={isDone ? 'success' : 'muted'} />
        <Text weight="medium" tone={isDone ? 'success' : 'muted'} className="shrink">
          {work.review
            ? workLabel(work, task)
            : joinDetails(workLabel(work, task), work.completedAt && formatWhen(work.completedAt, now))}
        </Text>
      </View>
    </ActionBar>
  );
}

/** The viewer's main action on a task. */
export function WorkBar({ task }: { task: Task }) {
  const viewerId = useMe().id;
  const work = workOf(task, viewerId);
  if (task.can.review) return <ReviewBar task={task} name={task.assignee?.name} />;
  if (showsOtherPart(task, viewerId)) return null;
  if (isClosedEarly(task)) return task.can.close && <EndedBar task={task} work={task} scope="task" />;
  if (!task.can.changeStatus) return null;
  return isUnfinished(work.status) ? <UnfinishedBar task={task} /> : <EndedBar task={task} work={work} scope="mine" />;
}
