import { MAX_CALL_SIZE, type CallKind, type Chat } from '@muster/contract';
import { useState } from 'react';
import { IconButton, Sheet } from '@/components/ui';
import { useOngoingCall } from '@/hooks/calls/useOngoingCall';
import { useMe } from '@/hooks/useMe';
import { callChat, joinGroupCall } from '@/services/calls/callActions';
import { useCallStore } from '@/stores/call';
import { MemberPicker } from './MemberPicker';
import { RingChoice } from './RingChoice';

export function ChatCallButtons({ chat }: { chat: Chat }) {
  const isJoining = useCallStore((state) => state.isJoining);
  const [choosingFor, setChoosingFor] = useState<CallKind>();
  const isGroup = chat.kind === 'group';
  const ongoing = useOngoingCall(chat);
  const me = useMe();
  if (chat.peer?.id === me.id) return null;

  function call(kind: CallKind) {
    if (ongoing) void joinGroupCall(chat.id, kind);
    else if (chat.memberCount > MAX_CALL_SIZE) setChoosingFor(kind);
    else void callChat(chat.id, kind);
  }
  return (
    <>
      <IconButton
        name="call"
        label={isGroup ? 'Conference voice call' : 'Voice call'}
        disabled={isJoining}
        onPress={() => call('voice')}
      />
      <IconButton
        name="videocam"
        label={isGroup ? 'Conference video call' : 'Video call'}
        disabled={isJoining}
        onPress={() => call('video')}
      />
      {choosingFor && (
        <Sheet tall title="Choose whom to ring" onClose={() => setChoosingFor(undefined)}>
          <RingChoice
            most={MAX_CALL_SIZE - 1}
            picker={(choice) => <MemberPicker groupId={chat.id} {...choice} />}
            onRing={(userIds) => {
              setChoosingFor(undefined);
              void callChat(chat.id, choosingFor, userIds);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
