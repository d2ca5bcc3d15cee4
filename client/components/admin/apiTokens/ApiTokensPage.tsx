import type { ApiToken } from '@muster/contract';
import {
  Button,
  Card,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { useApiTokens, useRevokeApiToken } from '@/hooks/admin/useApiTokens';
import { useSaveScimSettings, useScimSettings } from '@/hooks/admin/useScimSettings';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { serverAddress } from '@/services/http/serverAddress';
import { dayOf, formatDate, formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { SCOPES } from './scopes';

function TokenCard({ token }: { token: ApiToken }) {
  const { name, scopes, groups, expiresAt, lastUsedAt } = token;
  const [now, revoke] = [useNow(), useRevokeApiToken(token)];
  const hasEnded = Date.parse(expiresAt) <= now;
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text weight="medium">{name}</Text>
        <Text size="detail" tone="muted">
          {joinDetails(...scopes.map((scope) => SCOPES[scope].label), groups.map((group) => group.name).join(', '))}
        </Text>
        <Text size="detail" tone={hasEnded ? 'danger' : 'muted'}>
          {joinDetails(
            lastUsedAt ? `Last used: ${formatMoment(lastUsedAt, now)}` : 'Never used',
            `${hasEnded ? 'Ended' : 'Ends'} ${formatDate(dayOf(expiresAt))}`,
          )}
        </Text>
      </View>
      <Button variant="dangerOutline" label="Revoke" loading={revoke.isPending} onPress={() => revoke.run()} />
    </Card>
  );
}

function ScimForm({ siteAttribute }: { siteAttribute: string }) {
  const form = useSaveScimSettings(siteAttribute);
  useLeaveGuard(form.values.siteAttribute.trim() !== siteAttribute);
  return (
    <>
      <TextField
        label="Attribute that names the site"
        hint={'Entra sends the office as addresses[type eq "work"].formatted. Leave this empty to leave sites alone.'}
        autoCapitalize="none"
        onSubmitEditing={form.submit}
        {...form.field('siteAttribute')}
      />
      <Notice text={form.problem} />
      <Button variant="secondary" label="Save" className="self-start" loading={form.isPending} onPress={form.submit} />
    </>
  );
}

export function ApiTokensPage() {
  const { open } = useOpen();
  return (
    <Screen header={<PageHeader title="API tokens and SCIM" back="/admin" besideList />}>
      <ScrollBody>
        <Text tone="muted">
          A token lets another system keep the staff list true, or create tasks under its own name.
        </Text>
        <Button icon="add" label="New token" className="self-start" onPress={() => open('/admin/api-tokens/new')} />
        <Loaded query={useApiTokens()}>
          {({ items }) => items.map((token) => <TokenCard key={token.id} token={token} />)}
        </Loaded>
        <SectionLabel className="pt-4">SCIM</SectionLabel>
        <Text selectable tone="muted">
          Give Entra or Okta the address {serverAddress()}/scim/v2 and a token that may use SCIM.
        </Text>
        <Loaded query={useScimSettings()}>{(settings) => <ScimForm {...settings} />}</Loaded>
      </ScrollBody>
    </Screen>
  );
}
