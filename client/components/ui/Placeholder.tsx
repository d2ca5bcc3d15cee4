import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ApiError, messageOf } from '@/services/api';
import { usePalette } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, title, message, action }: PlaceholderProps) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Icon name={icon} size={48} />
      <Text size="row" className="max-w-xs text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}

export function Spinner() {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label="Loading" color={usePalette().accent} />
    </View>
  );
}

export interface Fetched<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Draws a query's loading and error states, and its data once there is some. Cached data outlasts a lost connection. */
export function Loaded<Data>({ query, children }: { query: Fetched<Data>; children(data: Data): ReactNode }) {
  const { data, error, refetch } = query;
  if (error instanceof ApiError && ['notFound', 'forbidden', 'invalid'].includes(error.code)) {
    return (
      <Placeholder
        icon="block"
        title="Not available"
        message={error.code === 'invalid' ? 'This link is not complete.' : error.message}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  return (
    <Placeholder
      icon="cloud-off"
      title="This could not be loaded"
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
