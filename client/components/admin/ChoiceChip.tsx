import { useState } from 'react';
import { ActionMenu, Chip } from '@/components/ui';

interface Props<Value extends string> {
  label: string;
  /** Labels by value, in the order shown. */
  options: Record<Value, string>;
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** A filter with a few choices. */
export function ChoiceChip<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const choices: [Value | undefined, string][] = [
    [undefined, 'Any'],
    ...(Object.entries(options) as [Value, string][]),
  ];
  return (
    <>
      <Chip
        icon="expand-more"
        label={value ? options[value] : label}
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={label}
          onClose={() => setOpen(false)}
          items={choices.map(([choice, text]) => ({
            label: text,
            icon: choice === value ? 'radio-button-checked' : 'radio-button-unchecked',
            onPress: () => onChange(choice),
          }))}
        />
      )}
    </>
  );
}
