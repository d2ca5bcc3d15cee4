import { EntryPage } from '@/components/security/EntryPage';
import { EmailField } from '@/components/security/fields';
import { Button, Loaded, Notice } from '@/components/ui';
import { useForgotPassword } from '@/hooks/onboarding/useForgotPassword';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { goBack } from '@/hooks/useOpen';

const BY_MAIL = {
  prompt: 'Get a link to choose a new password, or your first one.',
  action: 'Send link',
  done: 'If that address has an account, a link is on its way. It works once, for 30 minutes.',
};
const BY_ADMIN = {
  prompt: 'Ask an admin for a temporary password. You can send the request from here.',
  action: 'Send request',
  done: 'If that address has an account, the admins now see your request. Ask an admin for your temporary password.',
};

export function ForgotPassword() {
  const organisation = useOrganisation();
  const wording = organisation.data?.canMail ? BY_MAIL : BY_ADMIN;
  const form = useForgotPassword(useLinkValue('email'));
  return (
    <EntryPage icon="key" title="Forgot password" subtitle={organisation.data && !form.result ? wording.prompt : ''}>
      <Loaded query={organisation}>
        {({ passwordHelp }) => (
          <>
            <Notice variant="info" text={passwordHelp} />
            {form.result ? (
              <Notice variant="success" text={wording.done} />
            ) : (
              <>
                <EmailField autoFocus {...form.field('email')} onSubmitEditing={form.submit} />
                <Notice text={form.problem} />
                <Button label={wording.action} loading={form.isPending} onPress={form.submit} />
              </>
            )}
          </>
        )}
      </Loaded>
      <Button variant="ghost" label="Back to sign in" onPress={() => goBack('/sign-in')} />
    </EntryPage>
  );
}
