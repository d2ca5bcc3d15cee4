import type { Chat } from '@muster/contract';
import { Button, Notice, Sheet, TextField } from '@/components/ui';
import { useRenameGroup } from '@/hooks/groups/useRenameGroup';

export function RenameGroupSheet({ group, onClose }: { group: Chat; onClose(): void }) {
  const form = useRenameGroup(group, onClose);
  return (
    <Sheet title="Rename group" onClose={onClose}>
      <TextField autoFocus label="Group name" onSubmitEditing={form.submit} {...form.field('name')} />
      <Notice text={form.problem} />
      <Button label="Save" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}
