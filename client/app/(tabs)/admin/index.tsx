import { AdminMenu } from '@/components/admin/AdminMenu';
import { adminPage } from '@/components/admin/adminPage';
import { ListOrPrompt } from '@/components/shell/SplitStack';
import { useHasRole } from '@/hooks/useMe';
import { useWide } from '@/hooks/useWide';

const OverviewPage = adminPage('OverviewPage');

export default function AdminStart() {
  const [wide, isAdmin] = [useWide(), useHasRole('directoryAdmin')];
  if (wide && isAdmin) return <OverviewPage />;
  return <ListOrPrompt list={<AdminMenu />} icon="admin-panel-settings" prompt="Open People to help someone sign in" />;
}
