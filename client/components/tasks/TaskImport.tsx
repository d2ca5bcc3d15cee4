import { MAX_IMPORTED_TASKS, trackingRoutes, type DateOrder, type TaskImport as Report } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { LineProblems, NumberedLine } from '@/components/files/LineProblems';
import { SheetChooser } from '@/components/files/SheetChooser';
import { Button, Notice, PageHeader, Screen, ScrollBody, SectionLabel, Text, View } from '@/components/ui';
import { useSheetPreview } from '@/hooks/files/useSheetPreview';
import { useAction } from '@/hooks/useAction';
import { ApiError } from '@/services/api';
import type { PickedFile } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';
import { refetch } from '@/services/offline/cache';
import { showView, withTimeZone } from '@/services/tasks/viewStore';
import { dayOf, formatClock, formatDate } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';
import { Choices } from './pickers';
import { PRIORITY_LABELS } from './wording';

const FIELDS = {
  title: 'Title',
  assignee: 'Assignee’s e-mail',
  due: 'Due date',
  priority: 'Priority',
  checklist: 'Checklist',
  description: 'Description',
};
const DATE_ORDERS = { dayFirst: 'Day first: 31/01', monthFirst: 'Month first: 01/31' };

/** One for each chosen file, so that trying again after a lost answer creates nothing twice. */
const importIds = new WeakMap<PickedFile, string>();
const idFor = (file: PickedFile) => importIds.get(file) ?? importIds.set(file, randomUUID()).get(file);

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
  // An answer holds only for the file that it was asked about.
  const [answer, setAnswer] = useState<{ uri: string; order?: DateOrder }>();
  const orderFor = (file?: PickedFile) => (answer?.uri === file?.uri ? answer?.order : undefined);
  const send = (file: PickedFile, columns: string | undefined, dryRun: boolean) =>
    uploadTo(
      trackingRoutes.importTasks,
      { query: withTimeZone({ id: idFor(file), columns, dryRun: String(dryRun), dateOrder: orderFor(file) }) },
      file,
    );
  const sheet = useSheetPreview(answer, (file, columns) => send(file, columns, true));
  const { file, preview, error } = sheet;
  const load = useAction(async (chosen: PickedFile) => {
    const report = await send(chosen, sheet.columns, false);
    sheet.clear();
    showView({ filter: 'created' });
    await refetch(trackingRoutes.list);
    return { ...report, fileName: chosen.name };
  });
  const done = !file && load.result;
  const asksOrder = !!orderFor(file) || (error instanceof ApiError && error.code === 'ambiguousDates');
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
            assignee’s e-mail, the due date, the priority and a checklist with “;” between its steps. A task without an
            assignee is yours.
          </Text>
        )}
        <SheetChooser sheet={sheet} fields={FIELDS} />
        {file && asksOrder && (
          <Choices
            label="Dates in this file"
            options={DATE_ORDERS}
            value={orderFor(file)}
            onChange={(order) => setAnswer({ uri: file.uri, order })}
          />
        )}
        {file && preview && (
          <>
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
