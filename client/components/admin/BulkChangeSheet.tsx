import { MAX_PEOPLE_PER_CHANGE, ROLES, type PeopleChange } from '@muster/contract';
import { ROLE_WORDING } from '@/components/directory/roles';
import { Button, Chip, Notice, ProgressBar, Sheet, Text, View } from '@/components/ui';
import { useChangePeople } from '@/hooks/admin/useChangePeople';
import { countOf } from '@/utils/text';
import { DepartmentField } from './fields';

const MAX_SKIPPED_SHOWN = 20;

const WORDING: Record<PeopleChange['action'], { verb: string; note?: string }> = {
  disable: {
    verb: 'Disable',
    note: 'They are signed out at once. Their messages and tasks stay, and no import enables them again.',
  },
  enable: { verb: 'Enable', note: 'They can sign in again, and appear in the directory.' },
  move: { verb: 'Move' },
  grant: { verb: 'Give the role to' },
  revoke: { verb: 'Take the role from' },
};

interface Props {
  action: PeopleChange['action'];
  userIds: string[];
  onDone(): void;
  onClose(): void;
}

export function BulkChangeSheet({ action, userIds, onDone, onClose }: Props) {
  const label = `${WORDING[action].verb} ${countOf(userIds.length, 'person', 'people')}`;
  const form = useChangePeople(action, userIds, onDone);

  if (form.result) {
    const { summary, skipped } = form.result;
    return (
      <Sheet title={`${summary}, ${skipped.length.toLocaleString()} skipped`} onClose={onDone}>
        {skipped.slice(0, MAX_SKIPPED_SHOWN).map(({ name, message }, at) => (
          <Text key={at}>
            {name}: {message}
          </Text>
        ))}
        <Button label="Done" onPress={onDone} />
      </Sheet>
    );
  }
  return (
    <Sheet title={label} onClose={() => form.isPending || onClose()}>
      {WORDING[action].note && <Text tone="muted">{WORDING[action].note}</Text>}
      {action === 'move' && (
        <DepartmentField autoFocus hint="Leave it empty for no department." {...form.field('department')} />
      )}
      {(action === 'grant' || action === 'revoke') && (
        <View>
          <View className="flex-row flex-wrap gap-x-2">
            {ROLES.map((role) => (
              <Chip
                key={role}
                label={ROLE_WORDING[role].label}
                selected={role === form.values.role}
                onPress={() => form.set({ role })}
              />
            ))}
          </View>
          <Text tone="muted">{ROLE_WORDING[form.values.role].detail}</Text>
        </View>
      )}
      {form.isPending && userIds.length > MAX_PEOPLE_PER_CHANGE && (
        <ProgressBar fraction={form.progress} label={label} />
      )}
      <Notice text={form.problem} />
      <Button
        variant={action === 'disable' ? 'danger' : 'primary'}
        label={label}
        loading={form.isPending}
        onPress={form.submit}
      />
    </Sheet>
  );
}
