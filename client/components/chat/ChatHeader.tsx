import type { Chat } from '@muster/contract';
import { router } from 'expo-router';
import { ChatCallButtons } from '@/components/calls/ChatCallButtons';
import { IconButton, PageHeader } from '@/components/ui';
import { useMute } from '@/hooks/chat/useMute';
import { openPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { chatTitle } from '@/services/chat/chatCache';
import { ChatAvatar } from './ChatAvatar';

const openDetails = ({ id, peer }: Chat) =>
  peer ? openPath(`/directory/${peer.id}`) : router.push(`/chats/${id}/members`);

function ChatButtons({ chat }: { chat: Chat }) {
  const setMuted = useMute(chat);
  const isGroup = chat.kind === 'group';
  // On a phone a fourth button would crowd out the name, so a group is muted in its members panel.
  const hasRoomForMute = useWide() || !isGroup;
  return (
    <>
      {!chat.archived && <ChatCallButtons chat={chat} />}
      {hasRoomForMute && (
        <IconButton
          name={chat.muted ? 'volume-off' : 'volume-up'}
          label={chat.muted ? 'Unmute chat' : 'Mute chat'}
          onPress={() => setMuted(!chat.muted)}
        />
      )}
      {isGroup && <IconButton name="people-outline" label="Members" onPress={() => openDetails(chat)} />}
    </>
  );
}

export function ChatHeader({ chat }: { chat: Chat | undefined }) {
  return (
    <PageHeader
      tinted
      besideList
      back="/chats"
      title={chat && chatTitle(chat)}
      leading={chat && <ChatAvatar chat={chat} size={32} />}
      subtitle={chat?.peer?.isExternal ? 'External' : chat?.archived ? 'Archived' : undefined}
      onTitlePress={chat && (() => openDetails(chat))}
    >
      {chat && <ChatButtons chat={chat} />}
    </PageHeader>
  );
}
