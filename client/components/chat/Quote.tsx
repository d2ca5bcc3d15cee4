import { IconButton, Text, View } from '@/components/ui';

interface QuoteProps {
  heading: string;
  excerpt?: string;
}

export function Quote({ heading, excerpt }: QuoteProps) {
  return (
    <View className="shrink grow border-l-[3px] border-accent pl-2">
      <Text size="detail" weight="medium" tone="link" numberOfLines={1}>
        {heading}
      </Text>
      <Text size="detail" tone="muted" numberOfLines={1}>
        {excerpt}
      </Text>
    </View>
  );
}

/** Above the composer: the message that is being answered or edited. */
export function ComposerQuote({
  cancelLabel,
  onCancel,
  ...quote
}: QuoteProps & { cancelLabel: string; onCancel(): void }) {
  return (
    <View className="flex-row items-center pb-1 pl-3">
      <Quote {...quote} />
      <IconButton name="close" size={20} color="muted" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}
