import type { GroupMode, RouteAnswer, publicationRoutes } from '@muster/contract';
import { useState } from 'react';
import { audienceLabel, placeWord } from '@/components/publishing/wording';
import {
  Button,
  Checkbox,
  Chip,
  FieldFrame,
  Loaded,
  PickerField,
  SearchField,
  Segmented,
  Sheet,
  SwitchRow,
  Text,
  View,
} from '@/components/ui';
import { usePublishingOptions } from '@/hooks/tasks/usePublishingOptions';
import { NOBODY, without, withToggled } from '@/services/publishing/draft';
import type { AudienceChoice, AudiencePart, NamedAudience } from '@/services/publishing/draft';
import { countOf } from '@/utils/text';
import { AudienceChoices } from './AudienceChoices';
import { AudienceSize } from './AudienceSize';

const PARTS = { regions: 'Regions', siteIds: 'Sites', departments: 'Departments', groupIds: 'Groups' };
const MAX_CHIPS = 12;

interface Props {
  audience: NamedAudience;
  groupMode: GroupMode;
  /** Once it is saved, who does it stays as it is. */
  isModeFixed: boolean;
  onChange(changes: { audience?: NamedAudience; groupMode?: GroupMode }): void;
}

type Options = RouteAnswer<typeof publicationRoutes.options>;

function Chooser({
  options,
  onDone,
  audience,
  groupMode,
  isModeFixed,
  onChange,
}: Props & { options: Options; onDone(): void }) {
  const { isPublisher, regions, siteCount } = options;
  const isOffered = {
    regions: regions.length > 0,
    siteIds: siteCount > 0,
    departments: isPublisher && (groupMode === 'everyone' || !isModeFixed),
    groupIds: true,
  };
  const parts = (Object.keys(PARTS) as AudiencePart[]).filter((each) => isOffered[each]);
  const [part, setPart] = useState(parts.find((each) => audience[each].length > 0) ?? parts[0]!);
  const [typed, setTyped] = useState('');
  function toggle(choice: AudienceChoice) {
    const allRegions = regions.map(({ name }) => name);
    onChange({
      audience: withToggled(audience, part, choice, allRegions),
      ...(part === 'departments' && { groupMode: 'everyone' }),
    });
  }
  function chooseAll(all: boolean) {
    const needsPeople = siteCount === 0 && !isModeFixed;
    onChange({
      audience: { ...NOBODY, all, includeExternal: audience.includeExternal },
      ...(needsPeople && { groupMode: 'everyone' }),
    });
  }
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        {isPublisher && (
          <Checkbox
            label="The whole organisation"
            detail={siteCount > 0 ? `${countOf(siteCount, 'site')}, and any that open later` : undefined}
            checked={audience.all}
            onChange={chooseAll}
          />
        )}
        {parts.length > 1 && (
          <Segmented
            label="Choose by"
            options={Object.fromEntries(parts.map((each) => [each, PARTS[each]])) as typeof PARTS}
            value={part}
            onChange={(next) => (setPart(next), setTyped(''))}
          />
        )}
        <SearchField
          placeholder={`Search ${PARTS[part].toLowerCase()}`}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
        />
        {part === 'groupIds' && parts.length > 1 && (
          <Text size="detail" tone="muted">
            What goes to a group stays private: leads and managers do not see it.
          </Text>
        )}
      </View>
      <View className="flex-1">
        <AudienceChoices part={part} typed={typed} audience={audience} onToggle={toggle} />
      </View>
      <View className="flex-row items-center justify-between gap-3 border-t border-hairline px-4 py-3">
        <AudienceSize audience={audience} groupMode={groupMode} />
        <Button label="Done" className="min-w-24" onPress={onDone} />
      </View>
    </>
  );
}

/** Shown once the field's own text no longer names them all. */
function ChosenChips({ audience, onChange }: Pick<Props, 'audience' | 'onChange'>) {
  const lists = [...(Object.keys(PARTS) as AudiencePart[]), 'exceptSiteIds' as const];
  const chosen = lists.flatMap((list) => audience[list].map((id) => ({ list, id })));
  if ((chosen.length <= 2 && audience.exceptSiteIds.length === 0) || chosen.length > MAX_CHIPS) return null;
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      {chosen.map(({ list, id }) => (
        <Chip
          key={list + id}
          removable
          label={`${list === 'exceptSiteIds' ? 'Not ' : ''}${audience.names[id] ?? id}`}
          onPress={() => onChange({ audience: { ...audience, [list]: without(audience[list], id) } })}
        />
      ))}
    </View>
  );
}

export function AudienceField({ error, opensAtOnce, ...props }: Props & { error?: string; opensAtOnce: boolean }) {
  const { audience, groupMode, isModeFixed, onChange } = props;
  const [isChoosing, setChoosing] = useState(opensAtOnce);
  const options = usePublishingOptions();
  const place = placeWord(props);
  const close = () => setChoosing(false);
  const hint =
    groupMode === 'everyone'
      ? 'Each person does it, and you see who has.'
      : `One person does it for each ${place}, and the whole ${place} sees it.`;
  return (
    <>
      <PickerField
        label="Assign to"
        placeholder="Choose sites, groups or people"
        value={audienceLabel(props)}
        error={error}
        hint={isModeFixed ? `${hint} Work that was done stays on record if you drop a ${place}.` : undefined}
        onPress={() => setChoosing(true)}
      />
      <ChosenChips {...props} />
      {!isModeFixed && audience.departments.length === 0 && (
        <FieldFrame label="Who does it" hint={hint}>
          <Segmented
            label="Who does it"
            options={{ anyone: `Each ${place}, once`, everyone: 'Each person' }}
            value={groupMode}
            onChange={(mode) => onChange({ groupMode: mode })}
          />
        </FieldFrame>
      )}
      {groupMode === 'everyone' && (
        <SwitchRow
          label="Include external users"
          checked={audience.includeExternal}
          onChange={(includeExternal) => onChange({ audience: { ...audience, includeExternal } })}
        />
      )}
      {isChoosing && (
        <Sheet tall title="Assign to many" onClose={close}>
          <Loaded query={options}>{(loaded) => <Chooser {...props} options={loaded} onDone={close} />}</Loaded>
        </Sheet>
      )}
    </>
  );
}
