import { signInNameOf, type Person } from '@muster/contract';
import type { ComponentProps } from 'react';
import { Avatar, Row, Tag } from '@/components/ui';
import { joinDetails } from '@/utils/text';

/** Goes beside a name wherever one is shown. */
export function ExternalBadge({ person }: { person: { isExternal: boolean } | null }) {
  return person?.isExternal ? <Tag label="External" /> : null;
}

export function PersonRow({ person, ...row }: { person: Person } & Partial<ComponentProps<typeof Row>>) {
  return (
    <Row
      title={person.name}
      titleExtra={person.status === 'disabled' ? <Tag label="Disabled" /> : <ExternalBadge person={person} />}
      subtitle={joinDetails(person.title, person.siteName ?? person.department) || signInNameOf(person)}
      leading={<Avatar of={person} />}
      {...row}
    />
  );
}
