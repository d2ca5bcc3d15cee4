import type { Call } from '@muster/contract';
import { ScrollView } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Text, View } from '@/components/ui';
import { acceptCall, declineCall } from '@/services/calls/callActions';
import { callersOf } from '@/services/calls/wording';
import { RoundButton } from './RoundButton';

export function RingScreen({ call }: { call: Call }) {
  const { caller, names: callers } = callersOf(call);
  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-3 p-6">
        <Avatar
          size={96}
          group={!!call.groupName}
          of={call.groupName ? { id: call.conversationId, name: call.groupName } : caller}
        />
        <Text role="heading" size="display" className="mt-2 text-center">
          {call.groupName ?? callers}
        </Text>
        {call.groupName && (
          <Text size="row" className="text-center">
            {callers}
          </Text>
        )}
        <View>
          <ExternalBadge person={caller} />
        </View>
        <Text size="row" weight="regular" tone="muted">
          Incoming {call.kind} call
        </Text>
      </ScrollView>
      <View className="flex-row justify-center gap-16 pb-16">
        <RoundButton label="Decline" icon="call-end" look="hangUp" onPress={() => declineCall(call.id)} />
        <RoundButton
          label="Accept"
          icon={call.kind === 'video' ? 'videocam' : 'call'}
          look="accept"
          onPress={() => acceptCall(call)}
        />
      </View>
    </>
  );
}
