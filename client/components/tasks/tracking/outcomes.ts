import type { Outcomes, TaskView } from '@muster/contract';
import { CAUSE_LABELS, REVIEW_LABELS } from '@/components/tasks/wording';

/** What keeps a view to the tracked period. */
export type Within = Pick<TaskView, 'finishedFrom' | 'finishedBefore'>;

/** The outcomes that occur, each with the view that lists its tasks. */
export function outcomesOf({ couldNot, missed, sentBack, waiting, accepted }: Outcomes, within: Within) {
  const all: { label: string; count: number; isTrouble?: boolean; view: Partial<TaskView> }[] = [
    { label: CAUSE_LABELS.missed, count: missed, isTrouble: true, view: { cause: 'missed', ...within } },
    {
      label: CAUSE_LABELS.couldNot,
      count: couldNot,
      isTrouble: true,
      view: { cause: 'couldNot', ...within },
    },
    { label: REVIEW_LABELS.sentBack, count: sentBack, isTrouble: true, view: { review: 'sentBack' } },
    { label: REVIEW_LABELS.waiting, count: waiting, view: { review: 'waiting' } },
    { label: REVIEW_LABELS.accepted, count: accepted, view: { review: 'accepted', ...within } },
  ];
  return all.filter(({ count }) => count > 0);
}
