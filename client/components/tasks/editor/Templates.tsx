import { templateFieldsSchema, type TaskTemplate } from '@muster/contract';
import { useState } from 'react';
import { closeUnlessDirty } from '@/components/tasks/closeUnlessDirty';
import { GroupSheet } from '@/components/tasks/pickers';
import { TextButton } from '@/components/tasks/TextButton';
import { Button, Icon, IconButton, Notice, PagedList, PickerField, Row, Sheet, TextField } from '@/components/ui';
import { templateContentOf, useDeleteTemplate, useSaveTemplate, useTemplates } from '@/hooks/tasks/useTemplates';
import type { TemplateContent } from '@/hooks/tasks/useTemplates';
import { filledSteps, type TaskDraft } from '@/services/tasks/draft';
import { askToConfirm } from '@/stores/prompts';
import { countOf, joinDetails } from '@/utils/text';
import { CheckerField, PriorityField } from './ContentFields';
import { hasStepErrors, StepsField } from './StepsField';

/** Saves a draft as a template, or changes or deletes a stored one. */
export function TemplateSheet({ start, onClose }: { start: TemplateContent | TaskTemplate; onClose(): void }) {
  const stored = 'id' in start ? start : undefined;
  const [isSharing, setSharing] = useState(false);
  const form = useSaveTemplate(start, onClose);
  const remove = useDeleteTemplate(onClose);
  return (
    <Sheet title={stored ? 'Edit template' : 'Save as a template'} onClose={closeUnlessDirty(form, onClose)}>
      <TextField label="Template title" {...form.field('title')} />
      <PickerField
        label="Share with"
        placeholder="Only me"
        value={form.values.group?.name ?? 'Only me'}
        onPress={() => setSharing(true)}
        onClear={form.values.group ? () => form.set({ group: null }) : undefined}
      />
      <TextField multiline label="Template instructions" {...form.field('description')} />
      <PriorityField value={form.values.priority} onChange={(priority) => form.set({ priority })} />
      <StepsField
        steps={form.values.checklist}
        error={hasStepErrors(form.errors)}
        onChange={(checklist) => form.set({ checklist })}
      />
      <CheckerField hasGroup value={form.values.checkedBy} onChange={(checkedBy) => form.set({ checkedBy })} />
      <Notice text={form.problem} />
      <Button label="Save template" loading={form.isPending} onPress={form.submit} />
      {stored && (
        <Button
          variant="dangerOutline"
          label="Delete template"
          loading={remove.isPending}
          onPress={() => remove.run(stored)}
        />
      )}
      {isSharing && (
        <GroupSheet title="Share with" onChoose={(group) => form.set({ group })} onClose={() => setSharing(false)} />
      )}
    </Sheet>
  );
}

export function SaveAsTemplate({ draft }: { draft: TaskDraft }) {
  const [isOpen, setOpen] = useState(false);
  if (!templateFieldsSchema.shape.title.safeParse(draft.title).success) return null;
  return (
    <>
      <TextButton label="Save as a template" onPress={() => setOpen(true)} />
      {isOpen && <TemplateSheet start={draft} onClose={() => setOpen(false)} />}
    </>
  );
}

export function UseTemplate({ draft, onUse }: { draft: TaskDraft; onUse(content: TemplateContent): void }) {
  const [isOpen, setOpen] = useState(false);
  const [edited, setEdited] = useState<TaskTemplate>();
  const templates = useTemplates();
  const close = () => setOpen(false);
  async function choose(template: TaskTemplate) {
    close();
    const isBlank = !draft.title.trim() && !draft.description.trim() && filledSteps(draft.checklist).length === 0;
    const question = { title: 'Replace the title, instructions and steps?', action: 'Replace', destructive: true };
    if (isBlank || (await askToConfirm(question))) onUse(templateContentOf(template));
  }
  return (
    <>
      <Button variant="secondary" label="Use a template" className="flex-[2]" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title="Templates" onClose={close}>
          <PagedList
            query={templates}
            items={templates.items}
            empty={{
              icon: 'library-books',
              title: 'No templates yet',
              message: 'Write a task, then choose “Save as a template”.',
            }}
            renderItem={({ item }) => (
              <Row
                title={item.title}
                subtitle={joinDetails(
                  item.groupName ?? 'Only me',
                  item.checklist.length > 0 && countOf(item.checklist.length, 'step'),
                )}
                leading={<Icon name={item.groupId ? 'people-outline' : 'person-outline'} />}
                action={
                  item.can.edit && (
                    <IconButton
                      name="edit"
                      color="muted"
                      label={`Edit template ${item.title}`}
                      onPress={() => setEdited(item)}
                    />
                  )
                }
                onPress={() => choose(item)}
              />
            )}
          />
          {edited && <TemplateSheet start={edited} onClose={() => setEdited(undefined)} />}
        </Sheet>
      )}
    </>
  );
}
