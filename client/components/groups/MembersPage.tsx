import type { Chat, Member } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PersonRow } from '@/components/directory/PersonRow';
import {
  ActionMenu,
  Button,
  ColumnBody,
  IconButton,
  Loaded,
  Notice,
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
import { useMembers } from '@/hooks/groups/useMembers';
import { useRemoveMember } from '@/hooks/groups/useRemoveMember';
import { useToggleAdmin } from '@/hooks/groups/useToggleAdmin';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { countOf } from '@/utils/text';
import { AddMembersSheet } from './AddMembersSheet';
import { GroupMenuButton } from './GroupMenuButton';

function MemberTag({ group, member }: { group: Chat; member: Member }) {
  if (member.role === 'admin') return <Tag label={group.isSite ? 'Lead' : 'Admin'} tone="link" />;
  return member.isGuest ? <Tag label="Guest" /> : null;
}

/** A site's staff and leads are for a directory admin to change. */
const canManage = (group: Chat, member: Member) =>
  group.can.manage && (!group.isSite || (member.isGuest && member.role === 'member'));

function noticeFor({ isSite, archived }: Chat) {
  if (archived)
    return `${isSite ? 'This site is closed' : 'This group is archived'}. It can be read but not written in.`;
  return isSite ? 'Everyone who works at this site is a member. Its leads can add guests.' : undefined;
}

function MemberList({ group }: { group: Chat }) {
  const me = useMe();
  const setMuted = useMute(group);
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const [managed, setManaged] = useState<Member>();
  const members = useMembers(group.id, typed);
  const toggleAdmin = useToggleAdmin(group.id);
  const remove = useRemoveMember(group);
  const addLabel = group.isSite ? 'Add guests' : 'Add members';

  return (
    <ColumnBody>
      <View className="gap-3 px-4 py-2">
        <Notice variant="info" text={noticeFor(group)} />
        <SwitchRow
          label="Mute this chat"
          detail="Mentions, replies and alerts still notify you"
          checked={group.muted}
          onChange={setMuted}
        />
        <View className="flex-row flex-wrap gap-3">
          {group.can.manage && !group.archived && (
            <Button icon="person-add-alt" label={addLabel} className="grow" onPress={() => setAdding(true)} />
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
            trailing={<MemberTag group={group} member={item} />}
            action={
              canManage(group, item) && (
                <IconButton name="more-horiz" label={`Manage ${item.person.name}`} onPress={() => setManaged(item)} />
              )
            }
            onPress={() => openPath(`/directory/${item.person.id}`)}
          />
        )}
      />
      {isAdding && <AddMembersSheet title={addLabel} groupId={group.id} onClose={() => setAdding(false)} />}
      {managed && (
        <ActionMenu
          title={managed.person.name}
          onClose={() => setManaged(undefined)}
          items={[
            !group.isSite && {
              label: managed.role === 'admin' ? 'Remove admin role' : 'Make admin',
              icon: 'admin-panel-settings',
              onPress: () => toggleAdmin.run(managed),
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
        >
          {query.data?.can.edit && <GroupMenuButton group={query.data} />}
        </PageHeader>
      }
    >
      <Loaded query={query}>{(group) => <MemberList group={group} />}</Loaded>
    </Screen>
  );
}
