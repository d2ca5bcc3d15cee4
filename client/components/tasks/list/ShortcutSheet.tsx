import { useState } from 'react';
import { Sheet, SwitchRow, Tag, Text, View } from '@/components/ui';
import { shortcutsOff } from '@/hooks/tasks/useKeys';

const SHORTCUTS = {
  'J / K': 'Next or previous task',
  E: 'Finish the open task',
  X: 'Select the open task',
  N: 'New task',
  '/': 'Search',
  'B / C / T': 'Board, calendar or tracking',
  '← / →': 'Move the focused card on the board',
  '?': 'Show this list',
};

export function ShortcutSheet({ onClose }: { onClose(): void }) {
  const [isOn, setOn] = useState(() => !shortcutsOff.read());
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      {Object.entries(SHORTCUTS).map(([keys, action]) => (
        <View key={keys} className="flex-row items-center justify-between gap-3">
          <Text className="shrink">{action}</Text>
          <Tag label={keys} tone="ink" />
        </View>
      ))}
      <SwitchRow
        label="Use single-key shortcuts"
        checked={isOn}
        onChange={(on) => (shortcutsOff.write(!on), setOn(on))}
      />
    </Sheet>
  );
}
