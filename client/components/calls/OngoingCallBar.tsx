import type { Chat } from '@muster/contract';
import { Button, Icon, Text, View } from '@/components/ui';
import { useOngoingCall } from '@/hooks/calls/useOngoingCall';
import { joinGroupCall } from '@/services/calls/callActions';
import { kindLabel } from '@/services/calls/wording';
import { useCallStore } from '@/stores/call';

export function OngoingCallBar({ group }: { group: Chat }) {
  const call = useOngoingCall(group);
  const isJoining = useCallStore((state) => state.isJoining);
  if (!call) return null;
  return (
    <View className="mx-4 my-1 flex-row items-center gap-3 rounded-xl bg-card py-1.5 pl-3 pr-1.5">
      <Icon name={call.kind === 'video' ? 'videocam' : 'call'} color="success" />
      <Text weight="medium" className="flex-1">
        {kindLabel(call)} in progress
      </Text>
      <Button label="Join" loading={isJoining} onPress={() => joinGroupCall(group.id, call.kind)} />
    </View>
  );
}
