import { taskTemplateRoutes, type TaskTemplate } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { filledSteps, type TaskDraft } from '@/services/tasks/draft';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export type TemplateContent = Pick<TaskDraft, 'title' | 'description' | 'priority' | 'checklist'>;

export const templateContentOf = ({
  title,
  description,
  priority,
  checklist,
}: TemplateContent | TaskTemplate): TemplateContent => ({
  title,
  description,
  priority,
  checklist: checklist.map(({ text }) => ({ id: randomUUID(), text })),
});

export const useTemplates = () =>
  useApiPages(taskTemplateRoutes.list, { query: {} }, { keep: true, alwaysFresh: true });

export function useSaveTemplate(start: TemplateContent | TaskTemplate, onSaved: () => void) {
  const newId = useNewId();
  const stored = 'id' in start ? start : undefined;
  return useForm({
    initial: {
      ...templateContentOf(start),
      group: stored?.groupId ? { id: stored.groupId, name: stored.groupName! } : null,
    },
    schema: taskTemplateRoutes.replace.body,
    toInput: (values) => ({ ...values, checklist: filledSteps(values.checklist), groupId: values.group?.id }),
    async onSubmit(body) {
      if (stored) await api(taskTemplateRoutes.replace, { params: { id: stored.id }, body });
      else await api(taskTemplateRoutes.create, { body: { ...body, id: newId } });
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
