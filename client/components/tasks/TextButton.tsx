import { Text, Touchable } from '@/components/ui';

/** Reads as a link, and is as tall as any other control. */
export function TextButton({ label, onPress, ...aria }: { label: string; onPress(): void; 'aria-expanded'?: boolean }) {
  return (
    <Touchable {...aria} onPress={() => onPress()} className="min-h-11 justify-center self-start">
      <Text weight="medium" tone="link">
        {label}
      </Text>
    </Touchable>
  );
}
