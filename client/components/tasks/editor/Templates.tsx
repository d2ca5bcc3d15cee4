import { taskTemplateRoutes, templateFieldsSchema, type TaskTemplate } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { closeUnlessDirty } from '@/components/tasks/closeUnlessDirty';
import { Button, Icon, IconButton, Notice, PagedList, PickerField, Row, Sheet, TextField, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { filledSteps, type TaskDraft } from '@/services/tasks/draft';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf, joinDetails } from '@/utils/text';
import { GroupChoices } from './AssigneeField';
import { ChecklistField, PriorityField } from './ContentFields';

type Content = Pick<TaskDraft, 'title' | 'description' | 'priority' | 'checklist'>;

const contentOf = ({ title, description, priority, checklist }: Content | TaskTemplate): Content => ({
  title,
  description,
  priority,
  checklist: checklist.map(({ text }) => ({ id: randomUUID(), text })),
});

/** Saves a draft as a template, or changes or deletes a stored one. */
export function TemplateSheet({ start, onClose }: { start: Content | TaskTemplate; onClose(): void }) {
  const newId = useNewId();
  const stored = 'id' in start ? start : undefined;
  const [isSharing, setSharing] = useState(false);
  function finish(outcome: string) {
    void refetch(taskTemplateRoutes.list);
    toast.done(outcome);
    onClose();
  }
  const form = useForm({
    initial: { ...contentOf(start), group: stored?.groupId ? { id: stored.groupId, name: stored.groupName! } : null },
    schema: taskTemplateRoutes.replace.body,
    toInput: (values) => ({ ...values, checklist: filledSteps(values.checklist), groupId: values.group?.id }),
    async onSubmit(body) {
      if (stored) await api(taskTemplateRoutes.replace, { params: { id: stored.id }, body });
      else await api(taskTemplateRoutes.create, { body: { ...body, id: newId } });
      finish('Template saved');
    },
  });
  const remove = useAction(async ({ id, title }: TaskTemplate) => {
    if (!(await askToConfirm({ title: `Delete the template “${title}”?`, action: 'Delete', destructive: true })))
      return;
    await api(taskTemplateRoutes.remove, { params: { id } });
    finish('Template deleted');
  });
  return (
    <Sheet title={stored ? 'Edit template' : 'Save as a template'} onClose={closeUnlessDirty(form, onClose)}>
      <TextField label="Template title" {...form.field('title')} />
      <PickerField
        label="Share with"
        placeholder="Only me"
        value={form.values.group?.name}
        onPress={() => setSharing(true)}
        onClear={() => form.set({ group: null })}
      />
      <TextField multiline label="Template description" {...form.field('description')} />
      <PriorityField value={form.values.priority} onChange={(priority) => form.set({ priority })} />
      <ChecklistField steps={form.values.checklist} onChange={(checklist) => form.set({ checklist })} />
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
        <Sheet tall title="Share with" onClose={() => setSharing(false)}>
          <GroupChoices onChoose={(group) => (form.set({ group }), setSharing(false))} />
        </Sheet>
      )}
    </Sheet>
  );
}

export function TemplateButtons({ draft, onUse }: { draft: TaskDraft; onUse(content: Content): void }) {
  const [open, setOpen] = useState<'list' | 'save'>();
  const [edited, setEdited] = useState<TaskTemplate>();
  const templates = useApiPages(taskTemplateRoutes.list, { query: {} }, { keep: true, alwaysFresh: true });
  const close = () => setOpen(undefined);
  async function choose(template: TaskTemplate) {
    close();
    const isBlank = !draft.title.trim() && !draft.description.trim() && filledSteps(draft.checklist).length === 0;
    const question = { title: 'Replace the title, description and checklist?', action: 'Replace', destructive: true };
    if (isBlank || (await askToConfirm(question))) onUse(contentOf(template));
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" icon="library-books" label="Use a template" onPress={() => setOpen('list')} />
      {templateFieldsSchema.shape.title.safeParse(draft.title).success && (
        <Button variant="ghost" label="Save as a template" onPress={() => setOpen('save')} />
      )}
      {open === 'save' && <TemplateSheet start={draft} onClose={close} />}
      {open === 'list' && (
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
    </View>
  );
}
