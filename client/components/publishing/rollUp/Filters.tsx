import { FIGURE_LABELS, placeWord } from '@/components/publishing/wording';
import { Chip, SearchField, Segmented, View } from '@/components/ui';
import type { RollUpTab, RollUpView } from '@/hooks/publishing/useRollUpView';
import { useWide } from '@/hooks/useWide';

const TAB_LABELS = { regions: 'Regions', sites: 'Sites', people: 'People', answers: 'Answers', photos: 'Photos' };

/** The tabs, the search, and what the rows are narrowed to. */
export function Filters({
  slice: { publication, filter },
  tabs,
  tab,
  region,
  group,
  typed,
  setTyped,
  choose,
  showTab,
}: RollUpView) {
  const wide = useWide();
  const place = placeWord(publication);
  const labels = { ...TAB_LABELS, ...(place === 'group' && { sites: 'Groups' }) };
  const findsPeople = publication.groupMode === 'everyone' && (tab === 'people' || tab === 'answers');
  const usual = ['attention', ...(wide ? (['total'] as const) : [])] as const;
  const isUsual = filter.show === 'total' || usual.some((figure) => figure === filter.show);
  const switcher = tabs.length > 1 && (
    <Segmented
      label="Show as"
      options={Object.fromEntries(tabs.map((each) => [each, labels[each]])) as Record<RollUpTab, string>}
      value={tab}
      onChange={showTab}
    />
  );
  if (tab === 'regions') return switcher;
  const search = (
    <SearchField
      placeholder={`Find a ${findsPeople ? 'person' : place}`}
      maxLength={120}
      value={typed}
      onChangeText={setTyped}
    />
  );
  const chips = (
    <View className={`flex-row flex-wrap gap-x-2 ${wide ? 'flex-1' : '-mb-1'}`}>
      {region && !group && (
        <Chip removable selected label={region.name} onPress={() => choose({ region: undefined })} />
      )}
      {group && <Chip removable selected label={group.name} onPress={() => choose({ group: undefined })} />}
      {!isUsual && (
        <Chip removable selected label={FIGURE_LABELS[filter.show]} onPress={() => choose({ show: 'total' })} />
      )}
      {usual.map((show) => (
        <Chip
          key={show}
          label={FIGURE_LABELS[show]}
          selected={filter.show === show}
          onPress={() => choose({ show: filter.show === show ? 'total' : show })}
        />
      ))}
    </View>
  );
  return wide ? (
    <View className="flex-row items-center gap-3">
      <View className="w-56">{search}</View>
      {chips}
      {switcher}
    </View>
  ) : (
    <View className="-mb-2 gap-2">
      {switcher}
      {search}
      {chips}
    </View>
  );
}
