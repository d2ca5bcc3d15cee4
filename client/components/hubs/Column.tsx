import { View, type ViewProps } from 'react-native';
import { useWide } from '@/hooks/useWide';

/** Gives a list's rows the margins and readable width of a `ScrollBody`. */
export function Column({ className = '', ...props }: ViewProps) {
  return <View {...props} className={`w-full max-w-[720px] ${useWide() ? 'px-6' : 'px-4'} ${className}`} />;
}
