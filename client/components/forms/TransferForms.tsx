import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PersonSheet } from '@/components/tasks/pickers';
import { Button, Card, Text } from '@/components/ui';
import { useTransferForms } from '@/hooks/forms/useTransferForms';
import { countOf } from '@/utils/text';

/** For a disabled person's admin page. It draws nothing if they own no form. */
export function TransferForms({ leaver }: { leaver: PersonRef }) {
  const [isChoosing, setChoosing] = useState(false);
  const { count, transfer } = useTransferForms(leaver);
  if (count === 0) return null;
  return (
    <Card>
      <Text>
        {leaver.name} owns {countOf(count, 'form')} that nobody else can edit or close.
      </Text>
      <Button
        icon="move-down"
        label="Transfer forms"
        className="self-start"
        loading={transfer.isPending}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PersonSheet title="Choose a new owner" onChoose={transfer.run} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}
