import type { Person, PersonRef } from '@muster/contract';
import type { ReactNode } from 'react';
import { Avatar, Card, Tag, Text, Touchable, View } from '@/components/ui';
import { ExternalBadge } from './PersonRow';

interface Props {
  person: Person & { manager?: PersonRef | null };
  /** Where the manager's name leads. */
  onOpenManager?(id: string): void;
  /** Values by label. */
  moreFields?: Record<string, string>;
  children?: ReactNode;
}

/** A person's photo, name and profile fields. `children` are the actions between the two. */
export function PersonSummary({ person, onOpenManager, moreFields, children }: Props) {
  const { manager } = person;
  const fields = Object.entries({
    'Job title': person.title,
    Department: person.department,
    Site: person.siteName,
    'E-mail': person.email,
    Username: person.username,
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
        {manager && (
          <Touchable onPress={() => onOpenManager?.(manager.id)} className="min-h-11 flex-row items-center gap-3">
            <View className="flex-1">
              <Text size="detail" tone="muted">
                Manager
              </Text>
              <Text tone="link">{manager.name}</Text>
            </View>
            <Avatar of={manager} size={36} />
          </Touchable>
        )}
      </Card>
    </>
  );
}
