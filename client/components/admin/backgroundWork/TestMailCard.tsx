import { Button, Card, Notice, TextField } from '@/components/ui';
import { useTestMail } from '@/hooks/admin/useTestMail';

export function TestMailCard() {
  const { form, outcome } = useTestMail();
  return (
    <Card>
      <TextField
        label="Address for a test mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('to')}
      />
      <Notice text={form.problem ?? (outcome?.problem && `It was not sent. ${outcome.problem}`)} />
      <Notice
        variant="success"
        text={outcome?.problem === null ? `The relay accepted a mail for ${outcome.to}.` : null}
      />
      <Button
        variant="secondary"
        icon="send"
        label="Send a test mail"
        className="self-start"
        loading={form.isPending}
        onPress={form.submit}
      />
    </Card>
  );
}
