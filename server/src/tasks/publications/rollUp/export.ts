import { setImmediate } from 'node:timers/promises';
import type { GroupRollUp, RollUpFilter, RollUpState, RollUpWork } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { appLink, batchesOf, csvDownload, eachItem, isInList, type Scope } from '../../../platform';
import { stepsOf, type StoredStep } from '../../rows';
import { answerCell, CAUSE_LABELS, localTime, REVIEW_LABELS, stepHeadings } from '../../tracking/exports';
import type { AccessedPublication } from '../access';
import { loadSeenCopies, seenSlots, slotToShow } from './copies';
import { pageOfPeople } from './people';
import { loadPlaces, presentPlaces } from './places';

const ROWS_PER_READ = 200;

const STATES: Record<RollUpState, string> = {
  toDo: 'To do',
  overdue: 'Overdue',
  done: 'Done',
  late: 'Done',
  ...CAUSE_LABELS,
};
const ON_TIME: Partial<Record<RollUpState, string>> = { done: 'Yes', late: 'No' };

/** The present steps, and then any that were removed after a site had finished with them. */
async function stepsToExport(scope: Scope, publication: AccessedPublication, slots: string[]): Promise<StoredStep[]> {
  const taskIds = (await loadSeenCopies(scope, publication, slots)).map((copy) => copy.taskId);
  const copies = await scope.db
    .selectFrom('tasks')
    .select('checklist')
    .distinct()
    .where(isInList(scope.db, 'id', taskIds))
    .execute();
  const steps = [publication, ...copies].flatMap(stepsOf);
  return steps.filter((step, at) => steps.findIndex(({ id }) => id === step.id) === at);
}

/** Times are those of each row's own site. With `days`, a repeat's earlier occurrences follow the one shown. */
export async function exportRollUp(
  scope: Scope,
  reply: FastifyReply,
  publication: AccessedPublication,
  filter: RollUpFilter & { days: number },
) {
  const shown = await slotToShow(scope, publication, filter.day);
  const slots = [shown, ...(await seenSlots(scope, publication, '<', shown, Math.max(0, filter.days - 1)))];
  const steps = await stepsToExport(scope, publication, slots);
  const isByPerson = publication.groupMode === 'everyone';

  function workCells(work: RollUpWork, { dueAt, timeZone }: Pick<GroupRollUp, 'dueAt' | 'timeZone'>) {
    const answers = steps.map(({ id }) => work.checklist.find((step) => step.id === id));
    return [
      STATES[work.state],
      localTime(dueAt, timeZone),
      work.state === 'missed' ? '' : localTime(work.completedAt, timeZone),
      timeZone,
      ON_TIME[work.state],
      work.review && REVIEW_LABELS[work.review],
      work.reason?.text,
      work.checklist.flatMap((step) => (step.outOfRange ? step.text : [])).join('\n'),
      ...answers.map((step) => step && answerCell(scope, step)),
    ];
  }

  async function* rowsOf(slot: string) {
    const { places } = await loadPlaces(scope, publication, {
      ...filter,
      day: slot,
      q: isByPerson ? undefined : filter.q,
    });
    const start = [publication.title, ...(slot ? [slot] : [])];
    for (const batch of batchesOf(places, isByPerson ? 1 : ROWS_PER_READ)) {
      await setImmediate();
      if (isByPerson) {
        const people = eachItem((cursor) =>
          pageOfPeople(scope, publication, batch, { ...filter, cursor, limit: 5 * ROWS_PER_READ }),
        );
        for await (const { row, email, username, department } of people) {
          const link = appLink(scope, `/tasks/${row.taskId}?userId=${row.id}`);
          yield [
            ...start,
            row.region,
            row.groupName,
            row.person.name,
            email,
            username,
            department,
            ...workCells(row.work, row),
            link,
          ];
        }
        continue;
      }
      for (const row of await presentPlaces(scope, publication, batch)) {
        yield [
          ...start,
          row.region,
          row.name,
          row.work!.by?.name,
          ...workCells(row.work!, row),
          appLink(scope, `/tasks/${row.taskId}`),
        ];
      }
    }
  }
  async function* rows() {
    for (const slot of slots) yield* rowsOf(slot);
  }

  const header = [
    ...['Task', ...(publication.repeat ? ['Day'] : []), 'Region', 'Site'],
    ...(isByPerson ? ['Name', 'E-mail', 'Username', 'Department'] : ['By']),
    ...['State', 'Due', 'Finished', 'Time zone', 'On time', 'Check', 'Reason', 'Out of range'],
    ...[...stepHeadings(steps), 'Link'],
  ];
  return csvDownload(reply, 'published-task.csv', header, rows());
}
