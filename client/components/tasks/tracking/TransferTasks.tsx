import type { Person, PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PersonSheet } from '@/components/tasks/pickers';
import { Button, Card, SectionLabel, Text } from '@/components/ui';
import { useLeavers } from '@/hooks/tasks/useHandover';
import { useTransferTasks } from '@/hooks/tasks/useTransferTasks';
import { countOf } from '@/utils/text';

function LeaverCard({ person, unfinished }: { person: PersonRef; unfinished: number }) {
  const [isChoosing, setChoosing] = useState(false);
  const transfer = useTransferTasks(person);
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
  const enabled = person.status === 'disabled';
  const [leaver] = useLeavers(person.id, enabled).items;
  return enabled && leaver ? <LeaverCard {...leaver} /> : null;
}

/** For admins. It draws nothing unless disabled people have left unfinished tasks. */
export function LeaversTasks() {
  const leavers = useLeavers();
  if (leavers.items.length === 0) return null;
  return (
    <>
      <SectionLabel>Tasks created by people who have left</SectionLabel>
      {leavers.items.map((leaver) => (
        <LeaverCard key={leaver.id} {...leaver} />
      ))}
      {leavers.hasNextPage && <Button variant="ghost" label="Show more people" onPress={leavers.fetchNextPage} />}
    </>
  );
}
