import { RESET_LINK_MINUTES } from '@muster/contract';
import { EntryPage } from '@/components/security/EntryPage';
import { SignInNameField } from '@/components/security/fields';
import { Button, Loaded, Notice } from '@/components/ui';
import { useForgotPassword } from '@/hooks/onboarding/useForgotPassword';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { goBack } from '@/hooks/useOpen';
import { countOf } from '@/utils/text';

const BY_MAIL = {
  prompt: 'Get a link to choose a new password, or your first one.',
  action: 'Send link',
  done: `If that is an active account, a message is on its way. Its link works once, for ${RESET_LINK_MINUTES} minutes. If Muster cannot mail you, the request has gone to your site lead or the helpdesk.`,
};
const BY_ADMIN = {
  prompt: 'Ask for a temporary password. You can send the request from here.',
  action: 'Send request',
  done: 'If that is an active account, your request has gone to the people who can help. Ask your site lead or the helpdesk for your temporary password.',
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
            {form.result?.retryInMinutes ? (
              <Notice
                text={`Nothing was sent, because you have asked several times. Your earlier request still stands, or try again in ${countOf(form.result.retryInMinutes, 'minute')}.`}
              />
            ) : form.result ? (
              <Notice variant="success" text={wording.done} />
            ) : (
              <>
                <SignInNameField autoFocus {...form.field('username')} onSubmitEditing={form.submit} />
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
