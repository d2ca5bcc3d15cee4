import type { Chat } from '@muster/contract';
import { useState } from 'react';
import { ActionMenu, IconButton } from '@/components/ui';
import { useToggleGroupArchived } from '@/hooks/groups/useToggleGroupArchived';
import { RenameGroupSheet } from './RenameGroupSheet';

export function GroupMenuButton({ group }: { group: Chat }) {
  const [open, setOpen] = useState<'menu' | 'rename'>();
  const toggleArchived = useToggleGroupArchived(group);
  return (
    <>
      <IconButton name="more-vert" label="Group settings" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionMenu
          title={group.name ?? ''}
          onClose={() => setOpen(undefined)}
          items={[
            { label: 'Rename group', icon: 'edit', onPress: () => setOpen('rename') },
            group.archived
              ? { label: 'Restore group', icon: 'unarchive', onPress: toggleArchived.run }
              : { label: 'Archive group', icon: 'archive', destructive: true, onPress: toggleArchived.run },
          ]}
        />
      )}
      {open === 'rename' && <RenameGroupSheet group={group} onClose={() => setOpen(undefined)} />}
    </>
  );
}
