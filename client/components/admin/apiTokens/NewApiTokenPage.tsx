import { TOKEN_SCOPES } from '@muster/contract';
import { useState } from 'react';
import { CopyButton } from '@/components/security/enrolment';
import {
  Button,
  Card,
  Checkbox,
  DateField,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { useCreateApiToken } from '@/hooks/admin/useApiTokens';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack } from '@/hooks/useOpen';
import { SCOPES } from './scopes';
import { TokenGroups } from './TokenGroups';

const UNCOPIED = {
  title: 'Leave without the token?',
  message: 'It was not copied, and cannot be shown again.',
  action: 'Leave',
};

function Secret({ name, token }: { name: string; token: string }) {
  const [isCopied, setCopied] = useState(false);
  useLeaveGuard(!isCopied, UNCOPIED);
  return (
    <>
      <Card className="border border-accent">
        <Text tone="muted">The token for {name}. It is shown only now, so copy it into that system.</Text>
        <Text testID="api-token" selectable weight="medium" className="web:break-all">
          {token}
        </Text>
        <CopyButton text={token} onCopied={() => setCopied(true)} />
      </Card>
      <Button label="Done" className="self-start" onPress={() => goBack('/admin/api-tokens')} />
    </>
  );
}

function Fields({ form }: { form: ReturnType<typeof useCreateApiToken> }) {
  const { scopes, groupIds, expiresAt } = form.values;
  useLeaveGuard(form.isDirty);
  return (
    <>
      <TextField
        label="Name"
        hint="Shown in the audit log, and on the tasks that it creates."
        {...form.field('name')}
      />
      <View>
        <SectionLabel>What it may do</SectionLabel>
        {TOKEN_SCOPES.map((scope) => (
          <Checkbox
            key={scope}
            {...SCOPES[scope]}
            checked={scopes.includes(scope)}
            onChange={(isOn) =>
              form.set({ scopes: isOn ? [...scopes, scope] : scopes.filter((other) => other !== scope) })
            }
          />
        ))}
        <Notice text={form.errors.scopes} />
      </View>
      {scopes.includes('tasks') && (
        <TokenGroups value={groupIds} onChange={(groups) => form.set({ groupIds: groups })} />
      )}
      <DateField
        label="Last day"
        value={expiresAt}
        error={form.errors.expiresAt}
        onChange={(day) => day && form.set({ expiresAt: day })}
      />
      <Notice text={form.problem ?? form.errors.groupIds} />
      <Button label="Create token" className="self-start" loading={form.isPending} onPress={form.submit} />
    </>
  );
}

export function NewApiTokenPage() {
  const form = useCreateApiToken();
  return (
    <Screen header={<PageHeader title="New API token" back="/admin/api-tokens" />}>
      <ScrollBody>{form.result ? <Secret {...form.result} /> : <Fields form={form} />}</ScrollBody>
    </Screen>
  );
}
