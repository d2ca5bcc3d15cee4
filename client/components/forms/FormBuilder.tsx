import { STARTER_FORMS, type FormTemplate } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import {
  Button,
  Chip,
  FieldFrame,
  Loaded,
  Notice,
  PageHeader,
  Placeholder,
  Screen,
  ScrollBody,
  SwitchRow,
  TextField,
  View,
} from '@/components/ui';
import { useFormTemplate } from '@/hooks/forms/useFormTemplate';
import { useSaveFormTemplate } from '@/hooks/forms/useSaveFormTemplate';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ApproversEditor } from './ApproversEditor';
import { FieldsEditor } from './FieldsEditor';
import { SharingEditor } from './SharingEditor';

function Builder({ template }: { template?: FormTemplate }) {
  const form = useSaveFormTemplate(template);
  useLeaveGuard(form.isDirty);
  const { values, errors } = form;
  return (
    <ScrollBody>
      {template && (
        <Notice variant="info" text="Saving makes a new version. Submissions already started keep theirs." />
      )}
      {!template && values.fields.length === 0 && (
        <FieldFrame label="Start from a common form, or build your own below">
          <View className="flex-row flex-wrap gap-x-2">
            {STARTER_FORMS.map(({ title, fields }) => (
              <Chip key={title} label={title} onPress={() => form.set({ title: values.title || title, fields })} />
            ))}
          </View>
        </FieldFrame>
      )}
      <TextField label="Title" {...form.field('title')} />
      <View className="gap-7 py-2">
        <FieldsEditor fields={values.fields} errors={errors} onChange={(fields) => form.set({ fields })} />
        <ApproversEditor approvers={values.steps} error={errors.steps} onChange={(steps) => form.set({ steps })} />
        <SharingEditor
          sharing={values.sharedWith}
          error={errors.sharedWith}
          onChange={(sharedWith) => form.set({ sharedWith })}
        />
      </View>
      {template && (
        <SwitchRow
          label="Open for submissions"
          detail="A closed form is listed only for you. Pending submissions carry on."
          checked={values.active}
          onChange={(active) => form.set({ active })}
        />
      )}
      <Notice text={form.problem ?? (Object.keys(errors).length > 0 ? 'Check the parts marked above.' : null)} />
      <Button label={template ? 'Save' : 'Create form'} loading={form.isPending} onPress={form.submit} />
    </ScrollBody>
  );
}

export function NewFormPage() {
  return (
    <Screen header={<PageHeader title="New form" back="/forms" besideList />}>
      <Builder />
    </Screen>
  );
}

export function EditFormPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormTemplate(id);
  // The editor keeps what it starts with, so it waits for the current version. Offline, the saved copy serves.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <Screen header={<PageHeader title="Edit form" back={`/forms/${id}`} />}>
      <Loaded query={{ ...query, data }}>
        {(template) =>
          template.can.edit ? (
            <Builder key={template.id} template={template} />
          ) : (
            <Placeholder icon="block" title={`Only ${template.owner.name} can edit this form`} />
          )
        }
      </Loaded>
    </Screen>
  );
}
