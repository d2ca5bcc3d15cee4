import { consoleRoutes, MAX_PEOPLE_PER_CHANGE, ROLES, type PeopleChange, type Role } from '@muster/contract';
import { useState } from 'react';
import { ROLE_WORDING } from '@/components/directory/roles';
import { Button, Chip, Notice, ProgressBar, Sheet, Text, View } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';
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
  const [done, setDone] = useState(0);
  const label = `${WORDING[action].verb} ${countOf(userIds.length, 'person', 'people')}`;
  const form = useForm({
    initial: { action, department: '', role: 'announcer' as Role },
    schema: consoleRoutes.changePeople.body.shape.change,
    async onSubmit(change) {
      const answers = [];
      try {
        for (let at = 0; at < userIds.length; at += MAX_PEOPLE_PER_CHANGE) {
          setDone(at);
          const body = { userIds: userIds.slice(at, at + MAX_PEOPLE_PER_CHANGE), change };
          answers.push(await api(consoleRoutes.changePeople, { body }));
        }
      } finally {
        refetchPeople();
      }
      const summary = `${countOf(
        answers.reduce((sum, { changed }) => sum + changed, 0),
        'person',
        'people',
      )} changed`;
      const skipped = answers.flatMap((answer) => answer.skipped);
      if (skipped.length > 0) return { summary, skipped };
      toast.done(summary);
      onDone();
    },
  });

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
        <ProgressBar fraction={done / userIds.length} label={label} />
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
