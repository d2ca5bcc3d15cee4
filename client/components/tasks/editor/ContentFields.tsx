import type { CheckedBy, TaskPriority } from '@muster/contract';
import { PRIORITY_LABELS } from '@/components/tasks/wording';
import { FieldFrame, Segmented } from '@/components/ui';

export function PriorityField({ value, onChange }: { value: TaskPriority; onChange(priority: TaskPriority): void }) {
  return (
    <FieldFrame label="Priority">
      <Segmented label="Priority" options={PRIORITY_LABELS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

interface CheckerProps {
  value: CheckedBy | null;
  /** Only a group has admins to leave the check to. */
  hasGroup: boolean;
  adminsLabel?: string;
  onChange(checkedBy: CheckedBy | null): void;
}

export function CheckerField({ value, hasGroup, adminsLabel = 'Group admins', onChange }: CheckerProps) {
  return (
    <FieldFrame
      label="Who checks the work"
      hint={value ? 'Finished work waits under To check, to be accepted or sent back.' : undefined}
    >
      <Segmented
        label="Who checks the work"
        options={
          { none: 'Nobody', creator: 'I do', ...(hasGroup && { groupAdmins: adminsLabel }) } as Record<
            CheckedBy | 'none',
            string
          >
        }
        value={value ?? 'none'}
        onChange={(choice) => onChange(choice === 'none' ? null : choice)}
      />
    </FieldFrame>
  );
}
