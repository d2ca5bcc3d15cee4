import { lazyPages } from '@/components/shell/lazyPages';
import { PageHeader, Placeholder, Screen } from '@/components/ui';
import { useHasRole } from '@/hooks/useMe';

const lazyPage = lazyPages('admin', () => import('./pages'));
type PageName = Parameters<typeof lazyPage>[0];

const HELPDESK_PAGES: PageName[] = ['AccountList', 'AccountPage'];

/** A page of the console. Someone who follows a link to one that they may not use gets no form to fill in. */
export function adminPage(name: PageName) {
  const Page = lazyPage(name);
  return function AdminPage() {
    const [isAdmin, isHelpdesk] = [useHasRole('directoryAdmin'), useHasRole('helpdesk')];
    if (isAdmin || (isHelpdesk && HELPDESK_PAGES.includes(name))) return <Page />;
    return (
      <Screen header={<PageHeader title="Admin" back="/admin" besideList />}>
        <Placeholder icon="block" title="Not available" message="Only a directory admin can open this page." />
      </Screen>
    );
  };
}
