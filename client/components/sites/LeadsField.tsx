import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, Chip, FieldFrame, Sheet, View } from '@/components/ui';

interface Props {
  leads: PersonRef[];
  onChange(leads: PersonRef[]): void;
  error?: string;
}

export function LeadsField({ leads, onChange, error }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <FieldFrame
      label="Leads"
      error={error}
      hint="Leads are the admins of the site’s group. A lead who moves or leaves stops being one."
    >
      <View className="flex-row flex-wrap gap-x-2">
        {leads.map((lead) => (
          <Chip key={lead.id} removable label={lead.name} onPress={() => onChange(leads.filter((it) => it !== lead))} />
        ))}
        <Chip icon="add" label="Add lead" onPress={() => setOpen(true)} />
      </View>
      {isOpen && (
        <Sheet tall title="Leads" onClose={() => setOpen(false)}>
          <PeoplePicker chosen={leads} onChange={onChange} />
          <View className="p-4">
            <Button label="Done" onPress={() => setOpen(false)} />
          </View>
        </Sheet>
      )}
    </FieldFrame>
  );
}
