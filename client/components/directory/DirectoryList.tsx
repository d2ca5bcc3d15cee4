import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { PeopleSearch } from './PeopleSearch';

export function DirectoryList() {
  const { open, isOpen } = useOpen();
  return (
    <Screen list header={<TabHeader title="Directory" />}>
      <PeopleSearch
        filters
        rowFor={({ id }) => ({ current: isOpen(`/directory/${id}`), onPress: () => open(`/directory/${id}`) })}
      />
    </Screen>
  );
}
