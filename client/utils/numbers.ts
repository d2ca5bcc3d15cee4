import { getLocales } from 'expo-localization';
import { Platform, type TextInputProps } from 'react-native';

/** The decimal pad of an iPhone has no minus sign, in the app or in Safari. */
export const NUMBER_KEYS = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: { inputMode: /iPhone/.test(globalThis.navigator?.userAgent ?? '') ? 'text' : 'decimal' },
});

/** Past this a number would be stored as a slightly different one. */
const EXACT_DIGITS = 15;

const decimalSeparator = () => getLocales()[0]?.decimalSeparator ?? '.';

/**
 * Reads a number typed with the device's decimal separator. A point is taken too, since some keypads have no comma,
 * unless it could mark thousands: a guess would be wrong by a factor of 1,000.
 */
export function readTypedNumber(typed: string, separator = decimalSeparator()): number | undefined {
  if (separator !== '.' && /\d\.\d{3}\s*$/.test(typed)) return undefined;
  const plain = typed.trim().replace(separator, '.').replace('−', '-');
  const isExact = plain.replace(/\D/g, '').length <= EXACT_DIGITS;
  return isExact && /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : undefined;
}

/** How many decimals a number was typed with. */
export const decimalsIn = (typed: string) => /\D(\d*)$/.exec(typed.trim().replace(/^[-−]/, ''))?.[1]!.length ?? 0;

/** With the device's decimal separator. Zeros are added only to make up `decimals`. */
export function asTypedNumber(value: number, decimals = 0): string {
  const [whole, fraction = ''] = value
    .toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 17 })
    .split('.');
  return [whole, fraction.padEnd(decimals, '0')].filter(Boolean).join(decimalSeparator());
}
