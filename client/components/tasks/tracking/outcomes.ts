import type { Outcomes, TaskView } from '@muster/contract';
import { CAUSE_LABELS, REVIEW_LABELS } from '@/components/tasks/wording';

/** The outcomes that occur, each with the view that lists its tasks. `since` is the start of the tracked weeks. */
export function outcomesOf({ couldNot, missed, sentBack, waiting, accepted }: Outcomes, since: string) {
  const all: { label: string; count: number; isTrouble?: boolean; view: Partial<TaskView> }[] = [
    { label: CAUSE_LABELS.missed, count: missed, isTrouble: true, view: { cause: 'missed', finishedFrom: since } },
    {
      label: CAUSE_LABELS.couldNot,
      count: couldNot,
      isTrouble: true,
      view: { cause: 'couldNot', finishedFrom: since },
    },
    { label: REVIEW_LABELS.sentBack, count: sentBack, isTrouble: true, view: { review: 'sentBack' } },
    { label: REVIEW_LABELS.waiting, count: waiting, view: { review: 'waiting' } },
    { label: REVIEW_LABELS.accepted, count: accepted, view: { review: 'accepted', finishedFrom: since } },
  ];
  return all.filter(({ count }) => count > 0);
}
