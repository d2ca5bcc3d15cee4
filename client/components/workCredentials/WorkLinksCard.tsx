import { workCredentialRoutes } from '@muster/contract';
import { Button, Card, SectionLabel, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { askToConfirm } from '@/stores/prompts';
import { dayOf, formatDate } from '@/utils/dates';

const PROVIDERS = { ldap: 'the work directory', oidc: 'single sign-on' };

/** For a person's admin page. It draws nothing for an account that is not linked. */
export function WorkLinksCard({ userId }: { userId: string }) {
  const params = { id: userId };
  const links = useApiQuery(workCredentialRoutes.links, { params }, { alwaysFresh: true }).data?.items;
  const unlink = useAction(async () => {
    const message =
      'They are signed out, and need a new password from you. If the account still matches, the next sync or work sign-in links it again.';
    if (!(await askToConfirm({ title: 'Unlink this account?', message, action: 'Unlink', destructive: true }))) return;
    await api(workCredentialRoutes.unlink, { params });
    refetchPeople();
  });
  if (!links?.length) return null;
  return (
    <>
      <SectionLabel>Work credentials</SectionLabel>
      <Card>
        {links.map(({ provider, linkedAt }) => (
          <Text key={provider}>
            Linked to {PROVIDERS[provider]} on {formatDate(dayOf(linkedAt))}
          </Text>
        ))}
        <Button
          variant="dangerOutline"
          label="Unlink"
          className="self-start"
          loading={unlink.isPending}
          onPress={() => unlink.run()}
        />
      </Card>
    </>
  );
}
