import { formRoutes, readSharing, SHARED_WITH_ALL, type FormTemplate } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { storeForm } from '@/services/forms/live';

/** Creates a form or, given one, saves its next version. */
export function useSaveFormTemplate(template?: FormTemplate) {
  const { everyone, departments } = readSharing(template?.sharedWith ?? []);
  return useForm({
    keptAs: template ? undefined : 'formTemplate',
    initial: {
      title: template?.title ?? '',
      fields: template?.fields ?? [],
      steps: template?.approvers ?? [],
      sharedWith: { everyone, departments, people: template?.sharedPeople ?? [] },
      active: template?.active ?? true,
    },
    schema: formRoutes.update.body,
    toInput: ({ steps, sharedWith, ...rest }) => ({
      ...rest,
      steps: steps.map(({ id }) => id),
      sharedWith: sharedWith.everyone
        ? [SHARED_WITH_ALL]
        : [...sharedWith.departments, ...sharedWith.people.map(({ id }) => id)],
    }),
    async onSubmit(body, { id, base }) {
      if (template) {
        storeForm(await api(formRoutes.update, { params: { id: template.id }, body: { ...body, base } }));
        return goBack(`/forms/${template.id}`);
      }
      storeForm(await api(formRoutes.create, { body: { ...body, id } }));
      router.replace(`/forms/${id}`);
    },
  });
}
