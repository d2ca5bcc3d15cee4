import { View } from './View';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(Math.min(1, fraction || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
