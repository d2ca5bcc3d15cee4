import { consoleRoutes, directoryRoutes } from '@muster/contract';
import { Button, Card, PageHeader, Screen, ScrollBody, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { pickDocument } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';
import { refetch } from '@/services/offline/cache';
import { countOf } from '@/utils/text';

const MAX_PROBLEMS_SHOWN = 100;

export function StaffImport() {
  const load = useAction(async () => {
    const file = await pickDocument();
    const report = file && (await uploadTo(directoryRoutes.importStaff, { query: {} }, file));
    for (const route of [consoleRoutes.people, directoryRoutes.search, directoryRoutes.departments])
      void refetch(route);
    return report;
  });
  const report = load.result;
  return (
    <Screen header={<PageHeader title="Import staff" back="/admin" besideList />}>
      <ScrollBody>
        <Text tone="muted">
          Load a CSV file with a column for e-mail and one or two for the name. Job title, department and status are
          read too.
        </Text>
        <Button
          icon="upload-file"
          label="Choose a file"
          className="self-start"
          busy={load.isPending}
          onPress={load.run}
        />
        {report && (
          <Card>
            <Text size="row">
              {report.created.toLocaleString()} created, {report.updated.toLocaleString()} updated,{' '}
              {report.unchanged.toLocaleString()} unchanged, {countOf(report.problems.length, 'problem')}
            </Text>
            {report.problems.slice(0, MAX_PROBLEMS_SHOWN).map(({ line, message }) => (
              <Text key={line} tone="danger">
                Line {line}: {message}
              </Text>
            ))}
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
