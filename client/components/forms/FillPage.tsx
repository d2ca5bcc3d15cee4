import { router, useLocalSearchParams } from 'expo-router';
import { IconButton, Loaded, PageHeader, Placeholder, Screen } from '@/components/ui';
import { useFormTemplate } from '@/hooks/forms/useFormTemplate';
import { hasCode } from '@/services/api';
import { AnswerSheet } from './AnswerSheet';

export function FillPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormTemplate(id);
  const edit = { label: 'Edit form', onPress: () => router.push(`/forms/${id}/edit`) };
  return (
    <Screen
      header={
        <PageHeader back="/forms" besideList>
          {query.data?.can.edit && <IconButton name="edit" {...edit} />}
        </PageHeader>
      }
    >
      {hasCode(query.error, 'formClosed') ? (
        <Placeholder icon="lock-outline" title="This form is closed" message="It takes no more submissions." />
      ) : (
        <Loaded query={query}>
          {({ id: templateId, version, title, fields, approvers, active }) =>
            active ? (
              <AnswerSheet
                key={`${templateId}:${version}`}
                templateId={templateId}
                templateVersion={version}
                title={title}
                fields={fields}
                approvers={approvers}
              />
            ) : (
              <Placeholder
                icon="lock-outline"
                title={`“${title}” is closed`}
                message="Edit it to open it again."
                action={edit}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
