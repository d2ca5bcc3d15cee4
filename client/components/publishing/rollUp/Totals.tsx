import type { Publication, PublicationTotals } from '@muster/contract';
import { TotalsBar } from '@/components/publishing/TotalsBar';
import { doersLabel, FIGURE_LABELS, figureLabel } from '@/components/publishing/wording';
import { Figure, Text, Touchable, View } from '@/components/ui';
import type { RollUpView } from '@/hooks/publishing/useRollUpView';
import { RemindButton } from './Actions';

type FigureName = keyof PublicationTotals;
const FIGURES: FigureName[] = ['overdue', 'missed', 'toDo', 'couldNot', 'outOfRange', 'waiting'];
const isWarning = (figure: FigureName) => figure !== 'toDo' && figure !== 'waiting';

/** A zero is shown only where it says something: that what could have gone wrong has not. */
function isShown({ totals, checklist, checkedBy }: Publication, figure: FigureName): boolean {
  if (totals[figure] > 0) return true;
  if (figure === 'waiting') return checkedBy !== null;
  if (figure === 'outOfRange') return checklist.some(({ min, max }) => min !== null || max !== null);
  return figure !== 'missed' && (figure !== 'overdue' || totals.missed === 0);
}

export function TotalsTiles({ slice: { publication, filter }, openFigure }: RollUpView) {
  const { totals } = publication;
  const tile = (figure: FigureName) => ({
    label: FIGURE_LABELS[figure],
    count: totals[figure],
    selected: filter.show === figure,
    onPress: () => openFigure(figure),
  });
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Figure {...tile('done')} outOf={totals.total} />
      {FIGURES.filter((figure) => isShown(publication, figure)).map((figure) => (
        <Figure key={figure} {...tile(figure)} warns={isWarning(figure)} />
      ))}
    </View>
  );
}

export function TotalsCard(view: RollUpView) {
  const { publication } = view.slice;
  const { totals } = publication;
  const figures = FIGURES.filter((figure) => totals[figure] > 0);
  return (
    <View className={`gap-2 rounded-xl bg-card px-3.5 pt-3 ${figures.length > 0 ? '' : 'pb-4'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Touchable
          aria-label={`Done: ${totals.done.toLocaleString()} of ${totals.total.toLocaleString()}`}
          onPress={() => view.openFigure('done')}
          className="min-h-11 justify-center"
        >
          <Text>
            <Text size="display">{totals.done.toLocaleString()}</Text>
            {` of ${doersLabel(publication, totals.total)}`}
          </Text>
        </Touchable>
        {publication.can.remind && <RemindButton {...view} />}
      </View>
      <TotalsBar totals={totals} />
      <View className="-mt-2 flex-row flex-wrap gap-x-4">
        {figures.map((figure) => (
          <Touchable key={figure} onPress={() => view.openFigure(figure)} className="min-h-11 justify-center">
            <Text size="detail" weight="medium" tone={isWarning(figure) ? 'danger' : 'link'}>
              {figureLabel(totals, figure)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
