import type { ErrorBoundaryProps } from 'expo-router';
import { Placeholder } from '@/components/ui';
import { PaletteScope } from '@/theme';

/** Stands in for the app when a screen fails to draw. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  return (
    <PaletteScope className="bg-page">
      <Placeholder
        icon="error-outline"
        title="Something went wrong"
        message="Your drafts and unsent messages are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </PaletteScope>
  );
}
