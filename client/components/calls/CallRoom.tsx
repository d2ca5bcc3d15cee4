import { isOnCall, MAX_CALL_SIZE, type Call, type PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { IconButton, Notice, Text, View } from '@/components/ui';
import { KeyboardRoom } from '@/components/ui/KeyboardRoom';
import { useCallDuration } from '@/hooks/calls/useCallDuration';
import { useMe } from '@/hooks/useMe';
import {
  addParticipants,
  leaveCall,
  showNotice,
  toggleCamera,
  toggleMute,
  toggleSpeaker,
} from '@/services/calls/callActions';
import { callTitle, kindLabel } from '@/services/calls/wording';
import { useCallStore } from '@/stores/call';
import { countOf, joinDetails } from '@/utils/text';
import { RingChoice } from './RingChoice';
import { RoundButton } from './RoundButton';
import { TileGrid } from './TileGrid';

function Progress({ call }: { call: Call }) {
  const isReconnecting = useCallStore((state) => state.isReconnecting);
  const duration = useCallDuration(call.state === 'active');
  const size = call.participants.length;
  return (
    <Text tone="muted" style={{ fontVariant: ['tabular-nums'] }}>
      {joinDetails(
        kindLabel(call),
        size > 2 && countOf(size, 'person', 'people'),
        isReconnecting ? 'Reconnecting…' : duration,
      )}
    </Text>
  );
}

function AddParticipants({ call, onClose }: { call: Call; onClose(): void }) {
  const onCall = call.attendees.filter(isOnCall);
  function isNew({ id, name }: PersonRef) {
    const isHere = onCall.some(({ person }) => person.id === id);
    if (isHere) showNotice(`${name} is already in this call.`);
    return !isHere;
  }
  return (
    <KeyboardRoom>
      <View className="w-full max-w-[460px] flex-1 self-center overflow-hidden rounded-[20px] bg-base">
        <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
          <Text role="heading" size="row" className="flex-1">
            Add participants
          </Text>
          <IconButton name="close" label="Close" color="muted" onPress={onClose} />
        </View>
        <RingChoice
          most={MAX_CALL_SIZE - onCall.length}
          picker={({ chosen, onChange }) => (
            <PeoplePicker chosen={chosen} onChange={(people) => onChange(people.filter(isNew))} />
          )}
          onRing={(userIds) => {
            void addParticipants(call.id, userIds);
            onClose();
          }}
        />
      </View>
    </KeyboardRoom>
  );
}

export function CallRoom({ call }: { call: Call }) {
  const me = useMe();
  const { muted, camera, speaker, notice } = useCallStore();
  const [isAdding, setAdding] = useState(false);
  return (
    <View className="flex-1 gap-3 p-3">
      <View className="items-center px-2 pt-1">
        <Text role="heading" size="header" numberOfLines={1}>
          {callTitle(call, me.id)}
        </Text>
        <Progress call={call} />
      </View>
      {notice && (
        <View className="max-w-full self-center">
          <Notice text={notice} />
        </View>
      )}
      {isAdding ? <AddParticipants call={call} onClose={() => setAdding(false)} /> : <TileGrid call={call} />}
      <View className="flex-row justify-center gap-3 pb-1">
        <RoundButton label="Mute" icon={muted ? 'mic-off' : 'mic'} isOn={muted} onPress={toggleMute} />
        <RoundButton
          label="Camera"
          icon={camera ? 'videocam' : 'videocam-off'}
          isOn={!!camera}
          onPress={toggleCamera}
        />
        <RoundButton
          label="Speaker"
          icon={speaker ? 'volume-up' : 'volume-off'}
          isOn={speaker}
          onPress={toggleSpeaker}
        />
        <RoundButton label="Add participant" icon="person-add-alt" onPress={() => setAdding(!isAdding)} />
        <RoundButton label="Leave" icon="call-end" look="hangUp" onPress={leaveCall} />
      </View>
    </View>
  );
}
