import type { ChecklistItem, Task } from '@muster/contract';
import { memo } from 'react';
import { Checkbox, SectionLabel, View } from '@/components/ui';
import { useChangesTo } from '@/hooks/tasks/useTask';
import { useMe } from '@/hooks/useMe';
import { queueChange } from '@/services/tasks/changes';
import { applyChanges } from '@/services/tasks/pending';
import { isClosedEarly } from './StatusButtons';

const StepBox = memo(function StepBox({ task, id, text, done }: ChecklistItem & { task: Task }) {
  return (
    <Checkbox
      strikeThrough
      label={text}
      checked={done}
      disabled={!task.can.changeStatus || isClosedEarly(task)}
      onChange={(checked) => queueChange(task, { type: 'tick', itemId: id, done: checked })}
    />
  );
});

export function Checklist({ task }: { task: Task }) {
  const ticks = useChangesTo(task.id, ({ type }) => type === 'tick');
  const { checklist } = applyChanges(task, ticks, useMe())!;
  if (checklist.length === 0) return null;
  return (
    <View>
      <SectionLabel>
        {task.myStatus ? 'My checklist' : 'Checklist'} · {checklist.filter((step) => step.done).length} of{' '}
        {checklist.length}
      </SectionLabel>
      {checklist.map((step) => (
        <StepBox key={step.id} task={task} {...step} />
      ))}
    </View>
  );
}
