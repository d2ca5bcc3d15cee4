import type { HTMLAttributes } from 'react';
import { View as NativeView, type ViewProps } from 'react-native';
import { suitsDiv } from './plainElement';

export function View({ className = '', ...props }: ViewProps) {
  if (!suitsDiv(props)) return <NativeView {...props} className={className} />;
  return <div {...(props as HTMLAttributes<HTMLDivElement>)} className={`box ${className}`} />;
}
