import { Redirect } from 'expo-router';
import { EntryPage } from '@/components/security/EntryPage';
import { Button, Notice, TextField } from '@/components/ui';
import { useChooseServer } from '@/hooks/onboarding/useChooseServer';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useIsSiteDevice } from '@/stores/siteDevice';

export function ServerChoice() {
  const form = useChooseServer(useLinkValue('server'), useLinkValue('email'));
  // Its token, and the work that waits on it, must not go to another server.
  if (useIsSiteDevice()) return <Redirect href="/pin" />;
  return (
    <EntryPage title="Welcome to Muster" subtitle="Enter the address that your organisation gave you.">
      <TextField
        label="Server address"
        placeholder="team.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('address')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <Button label="Continue" loading={form.isPending} onPress={form.submit} />
    </EntryPage>
  );
}
