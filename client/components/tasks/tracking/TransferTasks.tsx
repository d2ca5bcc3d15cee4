import { trackingRoutes, type Person, type PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PersonSheet } from '@/components/tasks/pickers';
import { Button, Card, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useHasRole } from '@/hooks/useMe';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

export function LeaverCard({ person, unfinished }: { person: PersonRef; unfinished: number }) {
  const [isChoosing, setChoosing] = useState(false);
  const transfer = useAction(async (successor: PersonRef) => {
    const question = {
      title: `Transfer to ${successor.name}?`,
      message: `${successor.name} will see and manage the unfinished tasks that ${person.name} created. The audit log records this.`,
      action: 'Transfer',
    };
    if (!(await askToConfirm(question))) return;
    const { transferred } = await api(
      trackingRoutes.transfer,
      { params: { id: person.id }, body: { successorId: successor.id } },
      { timeout: 0 },
    );
    toast.done(`${countOf(transferred, 'task')} transferred to ${successor.name}`);
    await refetch(trackingRoutes.leavers);
  });
  return (
    <Card>
      <Text>
        {person.name} created {countOf(unfinished, 'task')} that {unfinished === 1 ? 'is' : 'are'} not finished.
      </Text>
      <Button
        icon="move-down"
        label="Transfer to a successor"
        className="self-start"
        loading={transfer.isPending}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PersonSheet title="Choose a successor" onChoose={transfer.run} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}

/** For a person's admin page. It draws nothing unless they are disabled and left unfinished tasks. */
export function TransferTasks({ person }: { person: Pick<Person, 'id' | 'status'> }) {
  const enabled = useHasRole('directoryAdmin') && person.status === 'disabled';
  const leaver = useApiQuery(trackingRoutes.leavers, { query: { userId: person.id } }, { enabled, alwaysFresh: true })
    .data?.items[0];
  return enabled && leaver ? <LeaverCard {...leaver} /> : null;
}
