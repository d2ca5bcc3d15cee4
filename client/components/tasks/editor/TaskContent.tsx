import { firstDayOf, type Repeat } from '@muster/contract';
import type { ReactNode } from 'react';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { TextButton } from '@/components/tasks/TextButton';
import { FieldFrame, Text, TextField, View } from '@/components/ui';
import type { Uploads } from '@/hooks/files/useUploads';
import { useNow } from '@/hooks/useNow';
import type { TaskDraft } from '@/services/tasks/draft';
import { dayOf } from '@/utils/dates';
import { PriorityField } from './ContentFields';
import { ReminderField } from './DueFields';
import { RepeatField } from './RepeatField';
import { hasStepErrors, StepsField } from './StepsField';

interface DraftForm {
  values: TaskDraft;
  errors: Record<string, string | undefined>;
  problem: string | undefined;
  set(changes: Partial<TaskDraft>): void;
}

interface Props {
  form: DraftForm;
  isNew: boolean;
  forGroup: boolean;
  isPublished?: boolean;
  mayRepeat?: boolean;
  checker: ReactNode;
}

/** What a task holds, whether it is for one or published to many. */
export function TaskContent({
  form: { values: draft, errors, set },
  isNew,
  forGroup,
  isPublished,
  mayRepeat = true,
  checker,
}: Props) {
  const today = dayOf(useNow());
  const { due } = draft;
  const startOf = (repeat: Repeat | null) =>
    repeat && isNew ? firstDayOf(repeat, due.day ?? today) : (due.day ?? (repeat && firstDayOf(repeat, today)));
  return (
    <>
      <TextField
        multiline
        label="Instructions"
        value={draft.description}
        error={errors.description}
        onChangeText={(description) => set({ description })}
      />
      <StepsField steps={draft.checklist} error={hasStepErrors(errors)} onChange={(checklist) => set({ checklist })} />
      {checker}
      {mayRepeat && (
        <RepeatField
          value={draft.repeat}
          day={due.day}
          forGroup={forGroup}
          isPublished={isPublished}
          error={errors.repeat}
          onChange={(repeat) => set({ repeat, due: { ...due, day: startOf(repeat) } })}
        />
      )}
      {!!due.day && (
        <ReminderField
          value={draft.reminderMinutes}
          due={due}
          onChange={(reminderMinutes) => set({ reminderMinutes })}
        />
      )}
      <PriorityField value={draft.priority} onChange={(priority) => set({ priority })} />
    </>
  );
}

export function FilesField({ uploads }: { uploads: Uploads }) {
  return (
    <FieldFrame label="Files">
      <UploadList uploads={uploads} />
      <AttachButton uploads={uploads} label="Attach a file" />
    </FieldFrame>
  );
}

export function RestoredNotice({ onStartAgain }: { onStartAgain(): void }) {
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-card px-3">
      <Text tone="muted" className="flex-1">
        This is what you had written.
      </Text>
      <TextButton label="Start again" onPress={onStartAgain} />
    </View>
  );
}

/** Stands by the Save button, since the field at fault may be out of sight. */
export function problemOf({ errors, problem }: DraftForm): string | undefined {
  if (hasStepErrors(errors)) return 'Check the marked steps.';
  return problem ?? (Object.keys(errors).length > 0 ? 'Check the marked fields.' : undefined);
}
