import { DirectoryList } from '@/components/directory/DirectoryList';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function DirectoryStack() {
  return <SplitStack list={<DirectoryList />} />;
}
