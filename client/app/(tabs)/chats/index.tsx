import { ChatList } from '@/components/chat/ChatList';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function ChatsStart() {
  return <ListOrPrompt list={<ChatList />} icon="chat-bubble-outline" prompt="Choose a chat" />;
}
