import { MAX_IMPORTED_TASKS, type TaskImport as Report } from '@muster/contract';
import { LineProblems, NumberedLine } from '@/components/files/LineProblems';
import { SheetChooser } from '@/components/files/SheetChooser';
import { Button, Notice, PageHeader, Screen, ScrollBody, SectionLabel, Text, View } from '@/components/ui';
import { useImportTasks } from '@/hooks/tasks/useImportTasks';
import { dayOf, formatClock, formatDate } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';
import { Choices } from './pickers';
import { PRIORITY_LABELS } from './wording';

const FIELDS = {
  title: 'Title',
  assigneeName: 'Assignee',
  assignee: 'Assignee’s e-mail',
  group: 'Group',
  due: 'Due date',
  priority: 'Priority',
  checklist: 'Checklist',
  description: 'Instructions',
  status: 'Status',
  progress: 'Progress',
  finished: 'Finished on',
};
const ASSIGNEE_FIELDS = ['assigneeName', 'assignee', 'group'];
const DATE_ORDERS = { dayFirst: 'Day first: 31/01', monthFirst: 'Month first: 01/31' };

function Sample({ sample, created }: Report) {
  return (
    <View>
      <SectionLabel className="pb-2">
        {sample.length < created ? `The first ${sample.length} of ${created.toLocaleString()}` : 'Preview'}
      </SectionLabel>
      {sample.map(({ line, title, assignee, dueDate, dueAt, priority, steps }) => (
        <NumberedLine key={line} line={line}>
          <Text weight="medium">{title}</Text>
          <Text size="detail" tone="muted">
            {joinDetails(
              assignee,
              dueAt ? `${formatDate(dayOf(dueAt))}, ${formatClock(dueAt)}` : dueDate ? formatDate(dueDate) : 'No date',
              priority !== 'normal' && `${PRIORITY_LABELS[priority]} priority`,
              steps > 0 && countOf(steps, 'step'),
            )}
          </Text>
        </NumberedLine>
      ))}
    </View>
  );
}

export function TaskImport() {
  const { sheet, load, dateOrder, asksOrder, setDateOrder } = useImportTasks();
  const { file, preview } = sheet;
  const done = !file && load.result;
  return (
    <Screen header={<PageHeader title="Import tasks" back="/tasks" besideList />}>
      <ScrollBody>
        {done ? (
          <>
            <Notice
              variant="success"
              text={`${countOf(done.created, 'task')} created. Find them under Created by me.`}
            />
            <LineProblems {...done} />
          </>
        ) : (
          <Text tone="muted">
            One row for each task, up to {MAX_IMPORTED_TASKS.toLocaleString()}, with a title. Add columns for the
            assignee or group, the due date, the priority and a checklist with “;” between its steps. A task without an
            assignee is yours.
          </Text>
        )}
        <SheetChooser sheet={sheet} fields={FIELDS} />
        {file && asksOrder && (
          <Choices label="Dates in this file" options={DATE_ORDERS} value={dateOrder} onChange={setDateOrder} />
        )}
        {file && preview && (
          <>
            {preview.created > 0 && ASSIGNEE_FIELDS.every((field) => preview.layout.columns[field] === null) && (
              <Notice variant="info" text="No column says whom these tasks are for, so all of them will be yours." />
            )}
            {preview.skipped > 0 && <Text tone="muted">{countOf(preview.skipped, 'finished task')} skipped.</Text>}
            {preview.created > 0 && <Sample {...preview} />}
            <Button
              label={preview.created > 0 ? `Create ${countOf(preview.created, 'task')}` : 'Nothing to create'}
              className="self-start"
              disabled={preview.created === 0 || sheet.isBusy}
              loading={load.isPending}
              onPress={() => load.run(file)}
            />
            <LineProblems problems={preview.problems} fileName={file.name} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
