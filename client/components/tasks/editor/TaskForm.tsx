import { firstDayOf, type Repeat } from '@muster/contract';
import { useState } from 'react';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { ActionBar } from '@/components/tasks/ActionBar';
import { TextButton } from '@/components/tasks/TextButton';
import { Button, FieldFrame, Notice, ScrollBody, Segmented, Text, TextField, View } from '@/components/ui';
import { useTaskForm, type TaskFormStart } from '@/hooks/tasks/useTaskForm';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { reassigned } from '@/services/tasks/draft';
import { SERIES_SCOPES } from '@/services/tasks/questions';
import { dayOf } from '@/utils/dates';
import { AssigneeField } from './AssigneeField';
import { CheckerField, PriorityField } from './ContentFields';
import { DueFields, ReminderField } from './DueFields';
import { RepeatField } from './RepeatField';
import { hasStepErrors, StepsField } from './StepsField';
import { SaveAsTemplate, UseTemplate } from './Templates';

function Fields({ onStartAgain, ...opened }: TaskFormStart & { onStartAgain(): void }) {
  const { form, task, uploads, scope, setScope, isRestored, isSaving, forgetDraft, save } = useTaskForm(opened);
  const [today, viewerId] = [dayOf(useNow()), useMe().id];
  const { values: draft, set } = form;
  const { assignee, due } = draft;
  const editsAll = !task || task.can.edit;
  const isForOthers = !!assignee.group || (!!assignee.person && assignee.person.id !== viewerId);
  const hasErrors = Object.keys(form.errors).length > 0;
  const startOf = (repeat: Repeat | null) =>
    repeat && !task ? firstDayOf(repeat, due.day ?? today) : (due.day ?? (repeat && firstDayOf(repeat, today)));
  return (
    <>
      <ScrollBody>
        {isRestored && (
          <View className="flex-row items-center gap-3 rounded-xl bg-card px-3">
            <Text tone="muted" className="flex-1">
              This is what you had written.
            </Text>
            <TextButton label="Start again" onPress={() => (forgetDraft(), onStartAgain())} />
          </View>
        )}
        {editsAll ? (
          <TextField label="Title" autoFocus={!task && !isRestored} {...form.field('title')} />
        ) : (
          <Text size="row">{draft.title}</Text>
        )}
        <AssigneeField
          withinGroup={!editsAll}
          value={assignee}
          onChange={(next) => set(reassigned(draft, next, !task))}
        />
        <DueFields
          value={due}
          onChange={(next) => set({ due: next, repeat: next.day || !editsAll ? draft.repeat : null })}
        />
        {editsAll && (
          <>
            <TextField multiline label="Instructions" {...form.field('description')} />
            <StepsField
              steps={draft.checklist}
              error={hasStepErrors(form.errors)}
              onChange={(checklist) => set({ checklist })}
            />
            {isForOthers && (
              <CheckerField
                value={draft.checkedBy}
                hasGroup={!!assignee.group}
                onChange={(checkedBy) => set({ checkedBy })}
              />
            )}
            <RepeatField
              value={draft.repeat}
              day={due.day}
              forGroup={!!assignee.group}
              error={form.errors.repeat}
              onChange={(repeat) => set({ repeat, due: { ...due, day: startOf(repeat) } })}
            />
            {!!due.day && (
              <ReminderField
                value={draft.reminderMinutes}
                due={due}
                onChange={(reminderMinutes) => set({ reminderMinutes })}
              />
            )}
            <PriorityField value={draft.priority} onChange={(priority) => set({ priority })} />
          </>
        )}
        {!task && (
          <FieldFrame label="Files">
            <UploadList uploads={uploads} />
            <AttachButton uploads={uploads} label="Attach a file" />
          </FieldFrame>
        )}
        {!task && <SaveAsTemplate draft={draft} />}
      </ScrollBody>
      <ActionBar
        hint={
          <>
            {task?.repeat && draft.repeat && (
              <Segmented label="Apply changes to" options={SERIES_SCOPES} value={scope} onChange={setScope} />
            )}
            <Notice
              text={
                hasErrors
                  ? hasStepErrors(form.errors)
                    ? 'Check the marked steps.'
                    : (form.problem ?? 'Check the marked fields.')
                  : form.problem
              }
            />
          </>
        }
      >
        {!task && (
          <UseTemplate
            draft={draft}
            onUse={(content) => set({ ...content, ...reassigned({ ...draft, ...content }, assignee, true) })}
          />
        )}
        <Button label={task ? 'Save' : 'Create task'} className="flex-[3]" loading={isSaving} onPress={save} />
      </ActionBar>
    </>
  );
}

export function TaskForm(props: TaskFormStart) {
  const [attempt, setAttempt] = useState(0);
  return <Fields key={attempt} {...props} onStartAgain={() => setAttempt(attempt + 1)} />;
}
