import { router } from 'expo-router';
import { Placeholder } from '@/components/ui';

export default function UnknownPath() {
  return (
    <Placeholder
      icon="explore-off"
      title="There is nothing at this address"
      action={{ label: 'Go to Chats', onPress: () => router.replace('/chats') }}
    />
  );
}
