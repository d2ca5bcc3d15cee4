import { taskRoutes } from '@muster/contract';
import { Button, Notice, Sheet, Text, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { closeUnlessDirty } from './closeUnlessDirty';

interface Props {
  title: string;
  /** Who will read the reason, and what happens next. */
  message: string;
  action: string;
  onSubmit(reason: string): unknown;
  onClose(): void;
}

export function ReasonSheet({ title, message, action, onSubmit, onClose }: Props) {
  const form = useForm({
    initial: { reason: '' },
    schema: taskRoutes.handBack.body,
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={closeUnlessDirty(form, onClose)}>
      <Text tone="muted">{message}</Text>
      <TextField multiline autoFocus label="Reason" {...form.field('reason')} />
      <Notice text={form.problem} />
      <Button label={action} loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}
