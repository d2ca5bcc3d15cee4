import { ChatList } from '@/components/chat/ChatList';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function ChatsStack() {
  return <SplitStack list={<ChatList />} />;
}
