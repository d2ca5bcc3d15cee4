import { Button } from '@/components/ui';
import { goBack } from '@/hooks/useOpen';
import { EntryPage } from './EntryPage';

export function ForgotPassword() {
  return (
    <EntryPage icon="key" title="Forgot password" subtitle="Ask a directory admin to issue you a temporary password.">
      <Button kind="plain" label="Back to sign in" onPress={() => goBack('/sign-in')} />
    </EntryPage>
  );
}
