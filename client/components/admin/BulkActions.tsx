import type { PeopleChange } from '@muster/contract';
import { useState } from 'react';
import { BadgeSheet } from '@/components/credentials/BadgeSheet';
import { BulkCredentials } from '@/components/credentials/BulkCredentials';
import { ActionMenu, Button } from '@/components/ui';
import { BulkChangeSheet } from './BulkChangeSheet';

/** What can be done to the people who are selected in the table. */
export function BulkActions({ userIds, onDone }: { userIds: string[]; onDone(): void }) {
  const [isChoosing, setChoosing] = useState(false);
  const [action, setAction] = useState<PeopleChange['action'] | 'credentials' | 'badges'>();
  const close = () => setAction(undefined);
  return (
    <>
      <Button icon="expand-more" label="Actions" onPress={() => setChoosing(true)} />
      {isChoosing && (
        <ActionMenu
          title="Selected people"
          onClose={() => setChoosing(false)}
          items={[
            { label: 'Invite or issue passwords', icon: 'key', onPress: () => setAction('credentials') },
            { label: 'Issue badges', icon: 'qr-code', onPress: () => setAction('badges') },
            { label: 'Change department', icon: 'apartment', onPress: () => setAction('move') },
            { label: 'Give a role', icon: 'add-moderator', onPress: () => setAction('grant') },
            { label: 'Take a role', icon: 'remove-moderator', onPress: () => setAction('revoke') },
            { label: 'Enable', icon: 'check-circle-outline', onPress: () => setAction('enable') },
            { label: 'Disable', icon: 'block', destructive: true, onPress: () => setAction('disable') },
          ]}
        />
      )}
      {action === 'credentials' ? (
        <BulkCredentials userIds={userIds} onDone={onDone} onClose={close} />
      ) : action === 'badges' ? (
        <BadgeSheet title="Badges" userIds={userIds} onClose={close} />
      ) : (
        action && <BulkChangeSheet action={action} userIds={userIds} onDone={onDone} onClose={close} />
      )}
    </>
  );
}
