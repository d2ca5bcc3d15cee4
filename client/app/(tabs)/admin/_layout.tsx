import { AdminMenu } from '@/components/admin/AdminMenu';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function AdminStack() {
  return <SplitStack list={<AdminMenu />} listWidth={260} />;
}
