import { AdminMenu } from '@/components/admin/AdminMenu';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function AdminStart() {
  return <ListOrPrompt list={<AdminMenu />} icon="admin-panel-settings" prompt="Choose a page" />;
}
