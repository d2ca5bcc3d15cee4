import { useState } from 'react';
import { ActionBar } from '@/components/tasks/ActionBar';
import { Button, Notice, ScrollBody, Segmented, Text, TextField } from '@/components/ui';
import { useTaskForm, type TaskFormStart } from '@/hooks/tasks/useTaskForm';
import { useMe } from '@/hooks/useMe';
import { reassigned } from '@/services/tasks/draft';
import { SERIES_SCOPES } from '@/services/tasks/questions';
import { AssigneeField } from './AssigneeField';
import { CheckerField } from './ContentFields';
import { DueFields } from './DueFields';
import { FilesField, problemOf, RestoredNotice, TaskContent } from './TaskContent';
import { SaveAsTemplate, UseTemplate } from './Templates';

function Fields({ onStartAgain, ...opened }: TaskFormStart & { onStartAgain(): void }) {
  const { form, task, uploads, scope, setScope, isRestored, isSaving, forgetDraft, save, assignToMany } =
    useTaskForm(opened);
  const viewerId = useMe().id;
  const { values: draft, set } = form;
  const { assignee, due } = draft;
  const editsAll = !task || task.can.edit;
  const isForOthers = !!assignee.group || (!!assignee.person && assignee.person.id !== viewerId);
  return (
    <>
      <ScrollBody>
        {isRestored && <RestoredNotice onStartAgain={() => (forgetDraft(), onStartAgain())} />}
        {editsAll ? (
          <TextField label="Title" autoFocus={!task && !isRestored} {...form.field('title')} />
        ) : (
          <Text size="row">{draft.title}</Text>
        )}
        <AssigneeField
          withinGroup={!editsAll}
          value={assignee}
          onChange={(next) => set(reassigned(draft, next, !task))}
          onMany={task ? undefined : assignToMany}
        />
        <DueFields
          value={due}
          onChange={(next) => set({ due: next, repeat: next.day || !editsAll ? draft.repeat : null })}
        />
        {editsAll && (
          <TaskContent
            form={form}
            isNew={!task}
            forGroup={!!assignee.group}
            checker={
              isForOthers && (
                <CheckerField
                  value={draft.checkedBy}
                  hasGroup={!!assignee.group}
                  onChange={(checkedBy) => set({ checkedBy })}
                />
              )
            }
          />
        )}
        {!task && <FilesField uploads={uploads} />}
        {!task && <SaveAsTemplate draft={draft} />}
      </ScrollBody>
      <ActionBar
        hint={
          <>
            {task?.repeat && draft.repeat && (
              <Segmented label="Apply changes to" options={SERIES_SCOPES} value={scope} onChange={setScope} />
            )}
            <Notice text={problemOf(form)} />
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
