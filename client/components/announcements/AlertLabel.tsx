import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function AlertLabel() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="warning" size={18} colour="danger" />
      <Text size="detail" weight="bold" tone="danger">
        Alert
      </Text>
    </View>
  );
}
