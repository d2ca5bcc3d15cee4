import type { PersonRef } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { Button, Notice, View } from '@/components/ui';
import { countOf } from '@/utils/text';

export interface Choice {
  chosen: PersonRef[];
  onChange(people: PersonRef[]): void;
}

interface Props {
  most: number;
  picker(choice: Choice): ReactNode;
  onRing(userIds: string[]): void;
}

/** A picker with the button that rings those picked. */
export function RingChoice({ most, picker, onRing }: Props) {
  const [chosen, onChange] = useState<PersonRef[]>([]);
  const isTooMany = chosen.length > most;
  return (
    <>
      {picker({ chosen, onChange })}
      <View className="gap-3 p-4">
        {isTooMany && <Notice text={`This call has room for ${countOf(most, 'more person', 'more people')}.`} />}
        <Button
          icon="call"
          label={chosen.length > 0 ? `Ring ${countOf(chosen.length, 'person', 'people')}` : 'Ring'}
          disabled={chosen.length === 0 || isTooMany}
          onPress={() => onRing(chosen.map(({ id }) => id))}
        />
      </View>
    </>
  );
}
