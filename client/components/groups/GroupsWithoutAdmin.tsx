import { Avatar, Button, PagedList, Row, Tag, Text } from '@/components/ui';
import { useArchiveWithoutAdmin } from '@/hooks/groups/useArchiveWithoutAdmin';
import { useGroupsWithoutAdmin } from '@/hooks/groups/useGroupsWithoutAdmin';
import { dayOf, formatDate } from '@/utils/dates';

export function GroupsWithoutAdmin() {
  const groups = useGroupsWithoutAdmin();
  const toggle = useArchiveWithoutAdmin();
  return (
    <>
      <Text tone="muted" className="px-4 pb-2">
        When a group’s last admin goes, its longest-standing member takes over. A group is listed here when nobody
        active is left in it.
      </Text>
      <PagedList
        query={groups}
        items={groups.items}
        keyExtractor={(group) => group.id}
        empty={{ icon: 'check-circle-outline', title: 'Every group has an active admin' }}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            titleExtra={item.archived && <Tag label="Archived" />}
            subtitle={`Last active ${formatDate(dayOf(item.activeAt))}`}
            leading={<Avatar group of={item} />}
            action={
              <Button variant="ghost" label={item.archived ? 'Restore' : 'Archive'} onPress={() => toggle.run(item)} />
            }
          />
        )}
      />
    </>
  );
}
