import { Platform } from 'react-native';

export function deviceName(): string {
  if (Platform.OS === 'ios') return `Muster on ${Platform.isPad ? 'iPad' : 'iPhone'}`;
  return `Muster on ${(Platform.OS === 'android' && Platform.constants.Model) || 'Android'}`;
}
