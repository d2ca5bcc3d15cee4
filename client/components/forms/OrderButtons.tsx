import { IconButton, View } from '@/components/ui';

interface Props<Item> {
  items: Item[];
  at: number;
  /** Names the item in the buttons' labels. */
  name: string;
  onChange(items: Item[]): void;
}

/** Moves one item of a list up or down, or removes it. */
export function OrderButtons<Item>({ items, at, name, onChange }: Props<Item>) {
  const others = items.filter((_, place) => place !== at);
  const moveTo = (place: number) => onChange([...others.slice(0, place), items[at]!, ...others.slice(place)]);
  const look = { size: 20, color: 'muted' } as const;
  return (
    <View className="flex-row">
      <IconButton
        {...look}
        name="arrow-upward"
        label={`Move ${name} up`}
        disabled={at === 0}
        onPress={() => moveTo(at - 1)}
      />
      <IconButton
        {...look}
        name="arrow-downward"
        label={`Move ${name} down`}
        disabled={at === others.length}
        onPress={() => moveTo(at + 1)}
      />
      <IconButton {...look} name="close" label={`Remove ${name}`} onPress={() => onChange(others)} />
    </View>
  );
}
