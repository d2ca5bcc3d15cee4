import { Text, Touchable } from '@/components/ui';

interface Props {
  text: string;
  label: string;
  selected: boolean;
  onPress(): void;
  /** Sets its width. */
  className: string;
}

/** One cell in a grid of hours, minutes or weekdays. */
export function GridChoice({ text, label, selected, onPress, className }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      onPress={onPress}
      className={`min-h-11 items-center justify-center rounded-xl ${selected ? 'bg-filled' : 'bg-card'} ${className}`}
    >
      <Text tone={selected ? 'white' : 'ink'}>{text}</Text>
    </Touchable>
  );
}
