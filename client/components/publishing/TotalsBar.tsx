import type { PublicationTotals } from '@muster/contract';
import { View } from '@/components/ui';

/** Done, done late and trouble, side by side. The words beside it say the same. */
export function TotalsBar({ totals: { total, done, late, overdue, missed, couldNot } }: { totals: PublicationTotals }) {
  const shares = { 'bg-accent': done - late, 'bg-amber': late, 'bg-destructive': overdue + missed + couldNot };
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-track">
      {Object.entries(shares).map(
        ([ground, count]) =>
          count > 0 && (
            <View
              key={ground}
              className={`min-w-0.5 shrink ${ground}`}
              style={{ width: `${(100 * count) / total}%` }}
            />
          ),
      )}
    </View>
  );
}
