import type { ReactNode } from 'react';
import { type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { View } from './View';

export function Card({ className = '', ...props }: ViewProps) {
  return <View {...props} className={`gap-3 rounded-xl bg-card p-4 ${className}`} />;
}

export function SectionLabel({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <Text role="heading" aria-level={2} size="label" tone="muted" className={`uppercase tracking-wider ${className}`}>
      {children}
    </Text>
  );
}

const NOTICES = {
  error: { icon: 'error-outline', tone: 'danger' },
  success: { icon: 'check-circle-outline', tone: 'success' },
  info: { icon: 'info-outline', tone: 'muted' },
} as const;

/** A message in the page. Without text it draws nothing. */
export function Notice({ variant = 'error', text }: { variant?: keyof typeof NOTICES; text?: string | null }) {
  if (!text) return null;
  const { icon, tone } = NOTICES[variant];
  return (
    <View role={variant === 'error' ? 'alert' : 'status'} className="flex-row gap-2 rounded-xl bg-card p-3">
      <Icon name={icon} size={20} color={tone} />
      <Text tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
