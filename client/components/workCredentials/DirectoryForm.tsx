import { LDAP_PRESETS, ldapRoutes, type LdapAttributes, type LdapSettings } from '@muster/contract';
import { Chip, FieldFrame, SectionLabel, Segmented, SwitchRow, View } from '@/components/ui';
import { useLdapConnection } from '@/hooks/workCredentials/useLdapSettings';
import { ExactField, PasswordHelpField, SecretField, useConnectionForm } from './connectionForm';

const PRESET_NAMES = { activeDirectory: 'Active Directory', openLdap: 'OpenLDAP', freeIpa: 'FreeIPA' };

const ATTRIBUTE_LABELS: Record<keyof LdapAttributes, string> = {
  id: 'Stable ID',
  email: 'E-mail',
  name: 'Full name',
  employeeId: 'Employee ID (optional)',
  title: 'Job title (optional)',
  department: 'Department (optional)',
  username: 'Username (optional)',
  manager: 'Manager (optional)',
  site: 'Site (optional)',
  region: 'Region (optional)',
  timeZone: 'Time zone (optional)',
  leavingDate: 'Leaving date (optional)',
};

const FIRST_SETTINGS: LdapSettings = {
  enabled: true,
  passwordHelp: '',
  url: '',
  caCertificate: '',
  bindDn: '',
  baseDn: '',
  ...LDAP_PRESETS.activeDirectory,
  trustEmail: false,
  signInMethod: 'ldap',
};

export function DirectoryForm({ settings, onTurnedOn }: { settings: LdapSettings | null; onTurnedOn(): void }) {
  const { values, errors, set, field, actions } = useConnectionForm({
    initial: { ...(settings ?? FIRST_SETTINGS), bindPassword: '' },
    schema: ldapRoutes.save.body,
    secretField: 'bindPassword',
    ...useLdapConnection(settings, onTurnedOn),
  });
  return (
    <>
      <SwitchRow
        label="Use a work directory"
        detail="Staff sign in with their work password. External users and local admins keep their Muster passwords."
        checked={values.enabled}
        onChange={(enabled) => set({ enabled })}
      />

      <SectionLabel className="pt-2">Server</SectionLabel>
      <ExactField
        label="Server address"
        inputMode="url"
        placeholder="ldaps://dc1.example.com"
        hint="An ldap:// address is encrypted with StartTLS."
        {...field('url')}
      />
      <ExactField
        label="Service account"
        placeholder="CN=Muster,OU=Services,DC=example,DC=com"
        hint="It only needs to read people."
        {...field('bindDn')}
      />
      <SecretField label="Service account password" isStored={!!settings} {...field('bindPassword')} />
      <ExactField
        multiline
        label="CA certificate (optional)"
        placeholder="-----BEGIN CERTIFICATE-----"
        hint="Needed if your own authority signed the server's certificate."
        {...field('caCertificate')}
      />

      <SectionLabel className="pt-2">People</SectionLabel>
      <FieldFrame label="Fill in the usual filter and attributes for">
        <View className="flex-row flex-wrap gap-x-2">
          {(Object.keys(LDAP_PRESETS) as (keyof typeof LDAP_PRESETS)[]).map((kind) => (
            <Chip
              key={kind}
              label={PRESET_NAMES[kind]}
              selected={values.attributes.id === LDAP_PRESETS[kind].attributes.id}
              onPress={() => set(LDAP_PRESETS[kind])}
            />
          ))}
        </View>
      </FieldFrame>
      <ExactField label="Base DN" placeholder="OU=Staff,DC=example,DC=com" {...field('baseDn')} />
      <ExactField label="Filter" hint="Only people who match it are synced and can sign in." {...field('filter')} />

      <SectionLabel className="pt-2">Attributes</SectionLabel>
      <View className="flex-row flex-wrap gap-4">
        {(Object.keys(ATTRIBUTE_LABELS) as (keyof LdapAttributes)[]).map((name) => (
          <View key={name} className="grow basis-64">
            <ExactField
              label={ATTRIBUTE_LABELS[name]}
              value={values.attributes[name] ?? ''}
              error={errors[`attributes.${name}`]}
              onChangeText={(text) => set({ attributes: { ...values.attributes, [name]: text } })}
            />
          </View>
        ))}
      </View>

      <SectionLabel className="pt-2">Accounts</SectionLabel>
      <SwitchRow
        label="Also link by e-mail address"
        detail="Existing accounts are linked by employee ID. Turn this on only if people cannot edit their own address in the directory."
        checked={values.trustEmail}
        onChange={(trustEmail) => set({ trustEmail })}
      />
      <FieldFrame label="Synced people sign in with">
        <Segmented
          label="Synced people sign in with"
          options={{ ldap: 'Their work password', oidc: 'Single sign-on only' }}
          value={values.signInMethod}
          onChange={(signInMethod) => set({ signInMethod })}
        />
      </FieldFrame>
      <PasswordHelpField {...field('passwordHelp')} />
      {actions}
    </>
  );
}
