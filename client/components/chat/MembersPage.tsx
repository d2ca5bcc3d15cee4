import { chatRoutes, type Chat, type Member } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PersonRow } from '@/components/directory/PersonRow';
import {
  ActionMenu,
  Button,
  ColumnBody,
  IconButton,
  Loaded,
  PagedList,
  PageHeader,
  Screen,
  SearchField,
  SwitchRow,
  Tag,
  View,
} from '@/components/ui';
import { useChat } from '@/hooks/chat/useChat';
import { useMute } from '@/hooks/chat/useMute';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { AddMembersSheet } from './AddMembersSheet';

function MemberList({ group }: { group: Chat }) {
  const me = useMe();
  const setMuted = useMute(group);
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const [managed, setManaged] = useState<Member>();
  const members = useApiPages(
    chatRoutes.members,
    { params: { id: group.id }, query: { q: useDebounced(typed) } },
    { holdPrevious: true },
  );

  const switchRole = useAction(({ person, role }: Member) =>
    api(chatRoutes.setRole, {
      params: { id: group.id, userId: person.id },
      body: { role: role === 'admin' ? 'member' : 'admin' },
    }),
  );
  const remove = useAction(async (person: { id: string; name: string }) => {
    const isLeaving = person.id === me.id;
    const question = isLeaving
      ? {
          title: `Leave ${group.name}?`,
          message: 'You lose its messages and tasks until an admin adds you again.',
          action: 'Leave',
        }
      : {
          title: `Remove ${person.name}?`,
          message: 'They lose this group’s messages and tasks at once.',
          action: 'Remove',
        };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    await api(chatRoutes.removeMember, { params: { id: group.id, userId: person.id } });
    if (isLeaving) router.dismissTo('/chats');
  });

  return (
    <ColumnBody>
      <View className="gap-3 px-4 py-2">
        <SwitchRow
          label="Mute this chat"
          detail="Mentions, replies and alerts still notify you"
          checked={group.muted}
          onChange={setMuted}
        />
        <View className="flex-row flex-wrap gap-3">
          {group.can.manage && (
            <Button icon="person-add-alt" label="Add members" className="grow" onPress={() => setAdding(true)} />
          )}
          <Button
            variant="secondary"
            icon="task-alt"
            label="Group tasks"
            className="grow"
            onPress={() => openPath(`/tasks/tracking?filter=team&groupId=${group.id}`)}
          />
          {group.can.leave && (
            <Button
              variant="dangerOutline"
              icon="logout"
              label="Leave group"
              className="grow"
              onPress={() => remove.run(me)}
            />
          )}
        </View>
        <SearchField placeholder="Search members" value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={members}
        items={members.items}
        keyExtractor={(member) => member.person.id}
        empty={{ icon: 'person-search', title: 'No member matches' }}
        renderItem={({ item }) => (
          <PersonRow
            person={item.person}
            trailing={item.role === 'admin' && <Tag label="Admin" tone="link" />}
            action={
              group.can.manage && (
                <IconButton name="more-horiz" label={`Manage ${item.person.name}`} onPress={() => setManaged(item)} />
              )
            }
            onPress={() => openPath(`/directory/${item.person.id}`)}
          />
        )}
      />
      {isAdding && <AddMembersSheet groupId={group.id} onClose={() => setAdding(false)} />}
      {managed && (
        <ActionMenu
          title={managed.person.name}
          onClose={() => setManaged(undefined)}
          items={[
            {
              label: managed.role === 'admin' ? 'Remove admin role' : 'Make admin',
              icon: 'admin-panel-settings',
              onPress: () => switchRole.run(managed),
            },
            {
              label: 'Remove from group',
              icon: 'person-remove',
              destructive: true,
              onPress: () => remove.run(managed.person),
            },
          ]}
        />
      )}
    </ColumnBody>
  );
}

export function MembersPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChat(id);
  return (
    <Screen
      header={
        <PageHeader
          back={`/chats/${id}`}
          subtitle={query.data?.name ?? undefined}
          title={query.data ? countOf(query.data.memberCount, 'member') : 'Members'}
        />
      }
    >
      <Loaded query={query}>{(group) => <MemberList group={group} />}</Loaded>
    </Screen>
  );
}
