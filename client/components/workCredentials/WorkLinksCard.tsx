import { Button, Card, SectionLabel, Text } from '@/components/ui';
import { useUnlinkAccount, useWorkLinks } from '@/hooks/workCredentials/useWorkLinks';
import { dayOf, formatDate } from '@/utils/dates';

const PROVIDERS = { ldap: 'the work directory', oidc: 'single sign-on' };

/** For a person's admin page. It draws nothing for an account that is not linked. */
export function WorkLinksCard({ userId }: { userId: string }) {
  const links = useWorkLinks(userId).data?.items;
  const unlink = useUnlinkAccount(userId);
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
