import { Redirect } from 'expo-router';
import { EntryPage } from '@/components/security/EntryPage';
import { CodeField } from '@/components/security/fields';
import { Button, Notice } from '@/components/ui';
import { useEnrolDevice } from '@/hooks/siteDevices/useEnrolDevice';
import { goBack } from '@/hooks/useOpen';
import { useIsSiteDevice } from '@/stores/siteDevice';

export function EnrolPage() {
  const form = useEnrolDevice();
  if (useIsSiteDevice()) return <Redirect href="/pin" />;
  return (
    <EntryPage
      icon="tablet-android"
      title="Set up a site device"
      subtitle="People of one site can then share it, each with a badge or username and a PIN."
    >
      <CodeField
        autoFocus
        inputMode="text"
        hint="A site lead gets one under Settings → Sites you lead."
        {...form.field('code')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <Button label="Enrol this device" loading={form.isPending} onPress={form.submit} />
      <Button variant="ghost" label="Back to sign in" onPress={() => goBack('/sign-in')} />
    </EntryPage>
  );
}
