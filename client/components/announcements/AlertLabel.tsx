import { Icon, Text, View } from '@/components/ui';

export function AlertLabel() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="warning" size={18} color="danger" />
      <Text size="detail" weight="bold" tone="danger">
        Alert
      </Text>
    </View>
  );
}
