import type { GroupMode } from '@muster/contract';
import { Icon, Text, View } from '@/components/ui';
import { useAudienceSize } from '@/hooks/publishing/useAudienceSize';
import { messageOf } from '@/services/api';
import { isNobody, type NamedAudience } from '@/services/publishing/draft';
import { countOf, joinDetails } from '@/utils/text';

export function AudienceSize({ audience, groupMode }: { audience: NamedAudience; groupMode: GroupMode }) {
  const { data: size, error } = useAudienceSize(audience, groupMode);
  const counted =
    size &&
    joinDetails(
      size.sites > 0 && countOf(size.sites, 'site'),
      size.groups > 0 && countOf(size.groups, 'group'),
      countOf(size.people, 'person', 'people'),
      size.peopleWithoutSite > 0 && `${size.peopleWithoutSite.toLocaleString()} with no site`,
    );
  return (
    <View role="status" className="shrink flex-row items-center gap-2">
      <Icon name={error ? 'error-outline' : 'groups'} size={20} color={error ? 'danger' : 'muted'} />
      <Text weight="medium" tone={error ? 'danger' : counted ? 'ink' : 'muted'} className="shrink">
        {isNobody(audience) ? 'Nobody is chosen yet' : error ? messageOf(error) : (counted ?? 'Counting…')}
      </Text>
    </View>
  );
}
