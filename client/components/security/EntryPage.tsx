import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, View, type IconName } from '@/components/ui';
import { KeyboardRoom } from '@/components/ui/KeyboardRoom';
import { serverAddress } from '@/services/http/serverAddress';
import { AutofillGroup } from './AutofillGroup';

function ConnectionNote({ address }: { address: string }) {
  const { protocol, host, hostname } = new URL(address);
  const isEncrypted = protocol === 'https:';
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  const kind = isEncrypted ? 'Encrypted' : isLocal ? 'Local' : 'Unencrypted';
  return (
    <View className="flex-row items-center justify-center gap-1.5 pt-6">
      <Icon name={isEncrypted || isLocal ? 'lock-outline' : 'lock-open'} size={16} />
      <Text size="detail" tone="muted" className="shrink">
        {kind} connection to {host}
      </Text>
    </View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  children?: ReactNode;
}

/** The frame of every screen before sign-in. */
export function EntryPage({ title, subtitle, icon = 'how-to-reg', children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const address = serverAddress();
  return (
    <View className="flex-1 bg-page">
      <KeyboardRoom>
        <ScrollView
          key={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingTop: top + 24, paddingBottom: bottom + 24 }}
        >
          <View className="w-full max-w-[420px] grow justify-center gap-4 self-center px-6 pb-12">
            <View className="items-center gap-2 pb-4">
              <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-filled">
                <Icon name={icon} size={40} color="white" />
              </View>
              <Text role="heading" size="display" className="text-center">
                {title}
              </Text>
              <Text tone="muted" className="min-h-5 text-center">
                {subtitle}
              </Text>
            </View>
            <AutofillGroup>{children}</AutofillGroup>
          </View>
          {!!address && <ConnectionNote address={address} />}
        </ScrollView>
      </KeyboardRoom>
    </View>
  );
}
