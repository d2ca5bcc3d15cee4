import type { Publication } from '@muster/contract';
import { useState } from 'react';
import { AttachmentList } from '@/components/files/AttachmentList';
import { RichText } from '@/components/mentions';
import { eachLabel, reachLabel, scheduleLabel } from '@/components/publishing/wording';
import { Fact } from '@/components/tasks/detail/TaskSummary';
import { PersonName } from '@/components/tasks/PersonName';
import { PersonSheet } from '@/components/tasks/pickers';
import { rangeLabel } from '@/components/tasks/wording';
import { Button, Card, IconButton, SectionLabel, Sheet, Text, View } from '@/components/ui';
import { useSharePublication } from '@/hooks/publishing/useSharePublication';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface Props {
  publication: Publication;
  onClose(): void;
}

export function Details({ publication }: Pick<Props, 'publication'>) {
  const now = useNow();
  const { description, checklist, attachments, author, sharedWith, publishAt } = publication;
  return (
    <>
      <Card className="gap-2">
        <Fact label="For" value={joinDetails(reachLabel(publication), eachLabel(publication).toLowerCase())} />
        <Fact label="Due" value={scheduleLabel(publication, now) || 'No date'} />
        <Fact label="From" value={author.name} />
        <Fact label="Shared with" value={sharedWith.map(({ name }) => name).join(', ')} />
        <Fact
          label={publication.state === 'scheduled' ? 'Goes out' : 'Published'}
          value={formatMoment(publishAt, now)}
        />
      </Card>
      {!!description && <RichText text={description} />}
      {checklist.length > 0 && <SectionLabel>Steps</SectionLabel>}
      {checklist.map((step, at) => (
        <Text
          key={step.id}
        >{`${at + 1}. ${joinDetails(step.text, rangeLabel(step), step.required && 'required')}`}</Text>
      ))}
      <AttachmentList attachments={attachments} />
    </>
  );
}

export const DetailsSheet = ({ publication, onClose }: Props) => (
  <Sheet title={publication.title} onClose={onClose}>
    <Details publication={publication} />
  </Sheet>
);

export function ShareSheet({ publication, onClose }: Props) {
  const [isAdding, setAdding] = useState(false);
  const share = useSharePublication(publication);
  return (
    <Sheet title="Share" onClose={onClose}>
      <Text tone="muted">
        Anyone who may publish to the same people can be added. They can then follow, edit and withdraw it.
      </Text>
      <View>
        <View className="min-h-11 flex-row items-center gap-3">
          <PersonName person={publication.author} detail="Author" />
        </View>
        {publication.sharedWith.map((person) => (
          <View key={person.id} className="flex-row items-center gap-3">
            <PersonName person={person} />
            <IconButton
              name="close"
              color="muted"
              label={`Stop sharing with ${person.name}`}
              onPress={() => share.run({ userId: person.id, shared: false })}
            />
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="person-add-alt"
        label="Add someone"
        loading={share.isPending}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <PersonSheet
          title="Share with"
          onChoose={({ id }) => share.run({ userId: id, shared: true })}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}
