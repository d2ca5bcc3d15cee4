import { HubLists } from '@/components/hubs/HubLists';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function HubsStart() {
  return <ListOrPrompt list={<HubLists />} icon="groups" prompt="Choose a hub" />;
}
