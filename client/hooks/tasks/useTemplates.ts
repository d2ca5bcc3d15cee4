import { definitionOf, taskTemplateRoutes, type TaskTemplate } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { filledSteps, type TaskDraft } from '@/services/tasks/draft';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export type TemplateContent = Pick<TaskDraft, 'title' | 'description' | 'priority' | 'checklist' | 'checkedBy'>;

export const templateContentOf = ({
  title,
  description,
  priority,
  checklist,
  checkedBy,
}: TemplateContent | TaskTemplate): TemplateContent => ({
  title,
  description,
  priority,
  checkedBy,
  checklist: checklist.map((step) => ({ id: randomUUID(), ...definitionOf(step) })),
});

export const useTemplates = () =>
  useApiPages(taskTemplateRoutes.list, { query: {} }, { keep: true, alwaysFresh: true });

export function useSaveTemplate(start: TemplateContent | TaskTemplate, onSaved: () => void) {
  const stored = 'id' in start ? start : undefined;
  return useForm({
    initial: {
      ...templateContentOf(start),
      group: stored?.groupId ? { id: stored.groupId, name: stored.groupName! } : null,
    },
    schema: taskTemplateRoutes.replace.body,
    toInput: (values) => ({
      ...values,
      checklist: filledSteps(values.checklist).map(definitionOf),
      groupId: values.group?.id ?? null,
    }),
    async onSubmit(body, { id, base }) {
      if (stored) await api(taskTemplateRoutes.replace, { params: { id: stored.id }, body: { ...body, base } });
      else await api(taskTemplateRoutes.create, { body: { ...body, id } });
      void refetch(taskTemplateRoutes.list);
      toast.done('Template saved');
      onSaved();
    },
  });
}

export const useDeleteTemplate = (onDeleted: () => void) =>
  useAction(async ({ id, title }: TaskTemplate) => {
    if (!(await askToConfirm({ title: `Delete the template “${title}”?`, action: 'Delete', destructive: true })))
      return;
    await api(taskTemplateRoutes.remove, { params: { id } });
    void refetch(taskTemplateRoutes.list);
    toast.done('Template deleted');
    onDeleted();
  });
