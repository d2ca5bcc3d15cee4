import type { Publication, PublicationTotals, RollUpFilter } from '@muster/contract';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useWide } from '@/hooks/useWide';
import { isOnlyGroups } from '@/services/publishing/draft';

export type RollUpTab = 'regions' | 'sites' | 'people' | 'answers' | 'photos';
type Place = { id: string; name: string };

interface Choices {
  tab?: RollUpTab;
  show?: keyof PublicationTotals;
  region?: Place;
  group?: Place;
}

/** On a wide screen the sites stand under their regions, in one table. */
function tabsOf({ groupMode, checklist, audience, sight }: Publication, wide: boolean) {
  const hasPlaces = sight !== 'reports';
  const tabs: (RollUpTab | false)[] = [
    hasPlaces && !wide && sight === 'all' && !isOnlyGroups(audience) && 'regions',
    hasPlaces && 'sites',
    groupMode === 'everyone' && 'people',
    checklist.length > 0 && 'answers',
    checklist.some(({ kind }) => kind === 'photo') && 'photos',
  ];
  return tabs.filter((tab) => tab !== false);
}

/** What a roll-up shows, and how it is narrowed. */
export function useRollUpView(publication: Publication, day: string | undefined) {
  const wide = useWide();
  const [choices, setChoices] = useState<Choices>({});
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  // Trouble that arises later must not take the other rows from under the reader.
  const [openedOnTrouble] = useState(publication.totals.attention > 0);
  const tabs = tabsOf(publication, wide);
  const tab = tabs.find((each) => each === choices.tab) ?? tabs[0] ?? 'sites';
  const keepsToTrouble = wide && openedOnTrouble && publication.totals.attention > 0 && tab === tabs[0] && !q;
  // Trouble comes first, and most of it has no answers yet.
  const keepsToDone = tab === 'answers' && publication.totals.done > 0 && !q;
  const { region, group, show = keepsToTrouble ? 'attention' : keepsToDone ? 'done' : 'total' } = choices;
  const filter: RollUpFilter = { day, show, q, regionId: region?.id, groupId: group?.id };
  const choose = (changes: Choices) => setChoices((current) => ({ ...current, ...changes }));
  return {
    ...{ tabs, tab, region, group, typed, setTyped, choose },
    slice: { publication, filter },
    /** Going up to the regions or the sites lets go of what was chosen beneath them. */
    showTab(next: RollUpTab) {
      if (next !== 'regions') return choose({ tab: next, ...(next === 'sites' && { group: undefined }) });
      setTyped('');
      setChoices({});
    },
    /** Lists exactly what a figure of the totals counts. */
    openFigure(figure: keyof PublicationTotals) {
      setTyped('');
      setChoices({ show: figure, tab: publication.groupMode === 'everyone' ? 'people' : 'sites' });
    },
  };
}

export type RollUpView = ReturnType<typeof useRollUpView>;
