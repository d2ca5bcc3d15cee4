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

const withPoint = (value: number) => value.toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 17 });

/** With the device's decimal separator, and no digit more than it has. */
export const asTypedReading = (value: number) => withPoint(value).replace('.', decimalSeparator());

/** A fraction gets at least two decimals, since it is most often an amount of money. */
export const asTypedNumber = (value: number) =>
  withPoint(value).replace(/\.\d$/, '$&0').replace('.', decimalSeparator());
