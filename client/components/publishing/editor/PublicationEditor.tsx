import type { Publication } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { placeWord } from '@/components/publishing/wording';
import { ActionBar } from '@/components/tasks/ActionBar';
import { CheckerField } from '@/components/tasks/editor/ContentFields';
import { DueFields, TimeField } from '@/components/tasks/editor/DueFields';
import { FilesField, problemOf, RestoredNotice, TaskContent } from '@/components/tasks/editor/TaskContent';
import { SaveAsTemplate, UseTemplate } from '@/components/tasks/editor/Templates';
import { TextButton } from '@/components/tasks/TextButton';
import {
  Button,
  DateField,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  Spinner,
  Text,
  TextField,
  View,
} from '@/components/ui';
import { usePublication } from '@/hooks/publishing/usePublication';
import { usePublicationForm } from '@/hooks/publishing/usePublicationForm';
import { AT_ONCE } from '@/services/publishing/draft';
import type { Due } from '@/services/tasks/draft';
import { AudienceField } from './AudienceField';
import { AudienceSize } from './AudienceSize';

const MORNING = '08:00';

function ScheduleFields({ value, error, onChange }: { value: Due; error?: string; onChange(value: Due): void }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="grow-[3] basis-44">
        <DateField
          label="Send on"
          placeholder="At once"
          value={value.day}
          error={error}
          hint={value.day ? 'Nobody sees it before then, by your own clock.' : undefined}
          onChange={(day) => onChange(day ? { day, time: value.time ?? MORNING } : AT_ONCE)}
        />
      </View>
      {!!value.day && (
        <View className="grow-[2] basis-36">
          <TimeField label="Send at" value={value} onChange={onChange} />
        </View>
      )}
    </View>
  );
}

interface Props {
  publication?: Publication;
  isFromTaskEditor?: boolean;
  onStartAgain?(): void;
}

function PublicationForm({ publication, isFromTaskEditor = false, onStartAgain }: Props) {
  const { form, uploads, isRestored, isSaving, forgetDraft, assignToOne } = usePublicationForm(
    publication,
    isFromTaskEditor,
  );
  const { values: draft, set, errors } = form;
  const isSent = !!publication && publication.state !== 'scheduled';
  const isToSites = placeWord(draft) === 'site';
  const dueError = errors.dueDate ?? errors.dueTime;
  return (
    <>
      <ScrollBody>
        {isRestored && <RestoredNotice onStartAgain={() => (forgetDraft(), onStartAgain?.())} />}
        <TextField
          label="Title"
          autoFocus={!publication && !isRestored && !isFromTaskEditor}
          {...form.field('title')}
        />
        <AudienceField
          audience={draft.audience}
          groupMode={draft.groupMode}
          isModeFixed={!!publication}
          opensAtOnce={isFromTaskEditor && !isRestored}
          error={Object.entries(errors).find(([path]) => path.startsWith('audience'))?.[1]}
          onChange={set}
        />
        <DueFields
          value={draft.due}
          onChange={(due) => set({ due, repeat: due.day || isSent ? draft.repeat : null })}
        />
        {!!draft.due.day && (
          <Text size="detail" tone={dueError ? 'danger' : 'muted'} className="-mt-2">
            {dueError ?? (isToSites ? 'It is due by each site’s own clock.' : 'It is due by the publisher’s clock.')}
          </Text>
        )}
        <TaskContent
          form={form}
          forGroup
          isPublished
          isNew={!publication}
          mayRepeat={!isSent || !!publication.repeat}
          checker={
            <CheckerField
              hasGroup
              adminsLabel={isToSites ? 'Site leads' : undefined}
              value={draft.checkedBy}
              onChange={(checkedBy) => set({ checkedBy })}
            />
          }
        />
        {!isSent && (
          <ScheduleFields
            value={draft.publishAt}
            error={errors.publishAt}
            onChange={(publishAt) => set({ publishAt })}
          />
        )}
        <FilesField uploads={uploads} />
        <View>
          <SaveAsTemplate draft={draft} />
          {!publication && <TextButton label="Assign to one person or group instead" onPress={assignToOne} />}
        </View>
      </ScrollBody>
      <ActionBar
        hint={
          <>
            <Notice text={problemOf(form)} />
            <AudienceSize audience={draft.audience} groupMode={draft.groupMode} />
          </>
        }
      >
        {!publication && <UseTemplate draft={draft} onUse={set} />}
        <Button
          label={publication ? 'Save for all' : draft.publishAt.day ? 'Schedule' : 'Publish'}
          className="flex-[3]"
          loading={isSaving}
          onPress={form.submit}
        />
      </ActionBar>
    </>
  );
}

export function NewPublication() {
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const [attempt, setAttempt] = useState(0);
  return (
    <Screen header={<PageHeader title="Publish a task" back="/tasks/published" besideList />}>
      <PublicationForm key={attempt} isFromTaskEditor={!!draft} onStartAgain={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}

export function EditPublication() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePublication(id);
  return (
    <Screen header={<PageHeader title="Edit published task" back={`/tasks/published/${id}`} />}>
      <Loaded query={query}>
        {(publication) =>
          query.isFetchedAfterMount ? <PublicationForm key={id} publication={publication} /> : <Spinner />
        }
      </Loaded>
    </Screen>
  );
}
