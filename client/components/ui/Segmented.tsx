import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props<Value extends string> {
  label: string;
  /** Labels by value, in the order shown. */
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-xl bg-card px-1">
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className="min-h-11 shrink grow py-1"
        >
          <View className={`grow items-center justify-center rounded-lg px-2.5 ${option === value ? 'bg-base' : ''}`}>
            <Text size="detail" weight="medium" tone={option === value ? 'link' : 'muted'} className="text-center">
              {options[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
