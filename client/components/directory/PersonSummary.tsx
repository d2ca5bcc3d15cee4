import type { Person } from '@muster/contract';
import type { ReactNode } from 'react';
import { Avatar, Card, Tag, Text, View } from '@/components/ui';
import { ExternalBadge } from './PersonRow';

interface Props {
  person: Person;
  /** Values by label. */
  moreFields?: Record<string, string>;
  children?: ReactNode;
}

/** A person's photo, name and profile fields. `children` are the actions between the two. */
export function PersonSummary({ person, moreFields, children }: Props) {
  const fields = Object.entries({
    'Job title': person.title,
    Department: person.department,
    'E-mail': person.email,
    ...moreFields,
  });
  return (
    <>
      <View className="items-center gap-2 py-2">
        <Avatar of={person} size={96} />
        <Text role="heading" size="title" className="text-center">
          {person.name}
        </Text>
        <ExternalBadge person={person} />
        {person.status === 'disabled' && <Tag label="Account disabled" tone="danger" />}
      </View>
      {children}
      <Card>
        {fields
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <View key={label}>
              <Text size="detail" tone="muted">
                {label}
              </Text>
              <Text selectable>{value}</Text>
            </View>
          ))}
      </Card>
    </>
  );
}
