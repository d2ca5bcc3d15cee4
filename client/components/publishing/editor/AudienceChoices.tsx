import { foldText } from '@muster/contract';
import type { ComponentProps } from 'react';
import { Checkbox, PagedList, View } from '@/components/ui';
import { useDepartments } from '@/hooks/directory/useDepartments';
import { useSiteChoices } from '@/hooks/publishing/useSiteChoices';
import { useGroupSearch } from '@/hooks/tasks/useMyGroups';
import { usePublishingOptions } from '@/hooks/tasks/usePublishingOptions';
import { isChosen, type AudienceChoice, type AudiencePart, type NamedAudience } from '@/services/publishing/draft';
import { countOf, joinDetails } from '@/utils/text';

type Choice = AudienceChoice & { detail: string };

interface Props {
  part: AudiencePart;
  typed: string;
  audience: NamedAudience;
  onToggle(choice: AudienceChoice): void;
}

type Query = ComponentProps<typeof PagedList>['query'];
const IN_ONE_PAGE = { hasNextPage: false, isFetchingNextPage: false, fetchNextPage() {} };

function ChoiceList({ query, items, part, typed, audience, onToggle }: Props & { query: Query; items: Choice[] }) {
  return (
    <PagedList
      query={query}
      items={items}
      extraData={audience}
      keyExtractor={({ id }) => id}
      empty={{ icon: 'search-off', title: typed ? 'Nothing matches' : 'There are none to choose from' }}
      renderItem={({ item }) => (
        <View className="px-4">
          <Checkbox
            label={item.name}
            detail={item.detail}
            checked={isChosen(audience, part, item)}
            onChange={() => onToggle(item)}
          />
        </View>
      )}
    />
  );
}

const matching = (items: Choice[], typed: string) =>
  items.filter(({ name }) => foldText(name).includes(foldText(typed.trim())));

function Regions(props: Props) {
  const query = usePublishingOptions();
  const items = (query.data?.regions ?? []).map(({ name, siteCount }) => ({
    id: name,
    name,
    detail: countOf(siteCount, 'site'),
  }));
  return <ChoiceList {...props} query={{ ...query, ...IN_ONE_PAGE }} items={matching(items, props.typed)} />;
}

function Departments(props: Props) {
  const query = useDepartments();
  const items = (query.data?.items ?? []).map(({ name, size }) => ({
    id: name,
    name,
    detail: countOf(size, 'person', 'people'),
  }));
  return <ChoiceList {...props} query={{ ...query, ...IN_ONE_PAGE }} items={matching(items, props.typed)} />;
}

function Sites(props: Props) {
  const query = useSiteChoices(props.typed, !!usePublishingOptions().data?.isPublisher);
  const items = query.items.map(({ id, name, region, memberCount }) => ({
    id,
    name,
    region,
    detail: joinDetails(region, countOf(memberCount, 'person', 'people')),
  }));
  return <ChoiceList {...props} query={query} items={items} />;
}

function Groups(props: Props) {
  const query = useGroupSearch(props.typed);
  const items = query.items.map(({ id, name, memberCount }) => ({
    id,
    name: name ?? '',
    detail: countOf(memberCount, 'member'),
  }));
  return <ChoiceList {...props} query={query} items={items} />;
}

const LISTS = { regions: Regions, siteIds: Sites, departments: Departments, groupIds: Groups };

export function AudienceChoices(props: Props) {
  const List = LISTS[props.part];
  return <List {...props} />;
}
