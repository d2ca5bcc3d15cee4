import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Icon, Text, Touchable, View } from '@/components/ui';
import type { PinEntry } from '@/hooks/siteDevices/usePinEntry';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', 'Backspace'],
];
/** A scanner's keys follow each other more closely than this. */
const SCAN_GAP_MS = 100;

let scanningUntil = 0;

/** The digits of a badge that is scanned at the wrong moment must not count as tries at someone's PIN. */
function useKeyboard(press: PinEntry['press']) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function onKey({ key, timeStamp, repeat }: KeyboardEvent) {
      if (/^[a-z]$/i.test(key) || timeStamp < scanningUntil) scanningUntil = timeStamp + SCAN_GAP_MS;
      else if (key === 'Backspace' || (/^\d$/.test(key) && !repeat)) press(key);
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });
}

function Key({ name, onPress }: { name: string; onPress(): void }) {
  if (!name) return <View className="flex-1" />;
  const isDigit = name !== 'Backspace';
  return (
    <Touchable
      repeatable
      aria-label={isDigit ? name : 'Delete last digit'}
      onPress={onPress}
      className={`min-h-16 flex-1 items-center justify-center rounded-xl ${isDigit ? 'bg-field' : ''}`}
    >
      {isDigit ? (
        <Text size="title" weight="medium">
          {name}
        </Text>
      ) : (
        <Icon name="backspace" color="ink" />
      )}
    </Touchable>
  );
}

export function PinPad({ digits, count, problem, press }: PinEntry) {
  useKeyboard(press);
  return (
    <View className="gap-3 px-3">
      <View
        accessible
        role="img"
        aria-label={`${count} of ${digits} digits entered`}
        className="flex-row flex-wrap justify-center gap-4"
      >
        {Array.from({ length: digits }, (_, at) => (
          <View key={at} className={`h-4 w-4 rounded-full ${at < count ? 'bg-filled' : 'bg-track'}`} />
        ))}
      </View>
      {/* It keeps its room, so that the keys do not move under a finger. */}
      <Text role="alert" size="detail" tone="danger" className="min-h-10 text-center">
        {problem}
      </Text>
      {ROWS.map((row) => (
        <View key={row.join()} className="flex-row gap-3">
          {row.map((name) => (
            <Key key={name} name={name} onPress={() => press(name)} />
          ))}
        </View>
      ))}
    </View>
  );
}
