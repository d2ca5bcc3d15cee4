import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  detail?: string;
  disabled?: boolean;
}

function Caption({ label, detail, struck }: { label: string; detail?: string; struck?: boolean }) {
  return (
    <View className="flex-1">
      <Text tone={struck ? 'muted' : 'ink'} className={struck ? 'line-through' : ''}>
        {label}
      </Text>
      {!!detail && (
        <Text size="detail" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** `strikeThrough` draws a line through the label once it is ticked, as on a checklist. */
export function Checkbox({
  checked,
  onChange,
  disabled,
  strikeThrough,
  ...caption
}: Props & { strikeThrough?: boolean }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} color={checked ? 'link' : 'muted'} />
      <Caption {...caption} struck={strikeThrough && checked} />
    </Touchable>
  );
}

export function SwitchRow({ checked, onChange, disabled, ...caption }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <Caption {...caption} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${checked ? 'items-end bg-filled' : 'items-start bg-track'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
