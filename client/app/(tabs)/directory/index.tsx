import { DirectoryList } from '@/components/directory/DirectoryList';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function DirectoryStart() {
  return <ListOrPrompt list={<DirectoryList />} icon="contacts" prompt="Choose a person" />;
}
