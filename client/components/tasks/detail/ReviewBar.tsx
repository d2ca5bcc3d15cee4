import type { Task } from '@muster/contract';
import { useState } from 'react';
import { ActionBar } from '@/components/tasks/ActionBar';
import { ReasonSheet } from '@/components/tasks/ReasonSheet';
import { Button } from '@/components/ui';
import { useReviewWork } from '@/hooks/tasks/useReviewWork';
import { useAction } from '@/hooks/useAction';

interface Props {
  task: Task;
  /** Who did the work, where that is known. */
  name?: string;
  onReviewed?(): void;
}

export function ReviewBar({ task, name, onReviewed }: Props) {
  const review = useReviewWork();
  // The work that was on screen when the sheet opened, whatever has arrived since.
  const [sendingBack, setSendingBack] = useState<Pick<Props, 'task' | 'name'>>();
  const accept = useAction(() => review(task, 'accepted').then(onReviewed));
  const isTooLate = sendingBack?.task.groupMode === 'everyone' && sendingBack.task.cause === 'missed';
  return (
    <ActionBar>
      <Button
        variant="secondary"
        label="Send back"
        className="flex-1"
        disabled={accept.isPending}
        onPress={() => setSendingBack({ task, name })}
      />
      <Button label="Accept" className="flex-1" loading={accept.isPending} onPress={accept.run} />
      {sendingBack && (
        <ReasonSheet
          title={isTooLate ? 'What was wrong?' : 'What needs doing again?'}
          message={
            isTooLate
              ? 'Its day is over, so it cannot be done again. It goes on record as missed, with your reason.'
              : `It reopens for ${sendingBack.name ?? 'the person who did it'}, with your reason.`
          }
          action="Send it back"
          onSubmit={(reason) => review(sendingBack.task, 'sentBack', reason).then(onReviewed)}
          onClose={() => setSendingBack(undefined)}
        />
      )}
    </ActionBar>
  );
}
