import { HubLists } from '@/components/hubs/HubLists';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function HubsStack() {
  return <SplitStack list={<HubLists />} />;
}
