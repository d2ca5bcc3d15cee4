import { ssoRoutes, type SsoSettings } from '@muster/contract';
import { setStringAsync } from 'expo-clipboard';
import {
  FieldFrame,
  IconButton,
  Loaded,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  Segmented,
  SwitchRow,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { useSsoConnection, useSsoSettings } from '@/hooks/workCredentials/useSsoSettings';
import { toast } from '@/services/toast';
import { ExactField, PasswordHelpField, SecretField, useConnectionForm } from './connectionForm';

const FIRST_SETTINGS: SsoSettings = {
  enabled: true,
  passwordHelp: '',
  label: '',
  issuer: '',
  clientId: '',
  secretIn: 'body',
  scopes: 'openid email profile',
  employeeIdClaim: '',
  emailClaim: '',
};

function SingleSignOnForm({ settings, redirectUri }: { settings: SsoSettings | null; redirectUri: string }) {
  const { values, set, field, actions } = useConnectionForm({
    initial: { ...(settings ?? FIRST_SETTINGS), clientSecret: '' },
    schema: ssoRoutes.save.body,
    secretField: 'clientSecret',
    ...useSsoConnection(),
  });
  const copy = () => setStringAsync(redirectUri).then(() => toast.done('Copied'), toast.problem);
  return (
    <ScrollBody>
      <SwitchRow
        label="Offer single sign-on"
        detail="With OpenID Connect, on the web and on phones. It signs in only accounts that you created or synced."
        checked={values.enabled}
        onChange={(enabled) => set({ enabled })}
      />
      <TextField
        label="Provider name"
        placeholder="Microsoft"
        hint={`The button reads “Continue with ${values.label.trim() || 'Microsoft'}”.`}
        {...field('label')}
      />

      <SectionLabel className="pt-2">Provider</SectionLabel>
      <FieldFrame
        label="Redirect URI"
        hint="Register Muster with your provider as a web application with this address."
      >
        <View className="flex-row items-center rounded-xl bg-card pl-3">
          <Text selectable className="flex-1 py-2">
            {redirectUri}
          </Text>
          <IconButton name="content-copy" size={20} color="muted" label="Copy redirect URI" onPress={copy} />
        </View>
      </FieldFrame>
      <ExactField label="Issuer" inputMode="url" placeholder="https://login.example.com" {...field('issuer')} />
      <ExactField label="Client ID" {...field('clientId')} />
      <SecretField label="Client secret" isStored={!!settings} {...field('clientSecret')} />
      <FieldFrame label="Send the secret in">
        <Segmented
          label="Send the secret in"
          options={{ body: 'The request body', header: 'A Basic header' }}
          value={values.secretIn}
          onChange={(secretIn) => set({ secretIn })}
        />
      </FieldFrame>
      <ExactField label="Scopes" {...field('scopes')} />

      <SectionLabel className="pt-2">Linking accounts</SectionLabel>
      <Text tone="muted">
        The first sign-in links an account by one of these claims and erases its Muster password. External users and
        local admins keep theirs.
      </Text>
      <ExactField label="Employee ID claim" placeholder="employee_id" {...field('employeeIdClaim')} />
      <ExactField
        label="E-mail claim"
        placeholder="Not trusted"
        hint="Name one only if people cannot change it themselves. Entra's email claim is not verified."
        {...field('emailClaim')}
      />
      <PasswordHelpField {...field('passwordHelp')} />
      {actions}
    </ScrollBody>
  );
}

export function SingleSignOnPage() {
  const query = useSsoSettings();
  return (
    <Screen header={<PageHeader title="Single sign-on" back="/admin" besideList />}>
      <Loaded query={query}>{(answer) => <SingleSignOnForm {...answer} />}</Loaded>
    </Screen>
  );
}
