import { isUnfinished, type CheckedBy, type FieldChange, type TaskStatus, type TimelineEntry } from '@muster/contract';
import { CHECKER_LABELS, reminderLabel, repeatLabel } from '@/components/tasks/wording';
import { formatDay, formatMoment } from '@/utils/dates';

const quoted = (text?: string | null) => `“${text}”`;

function statusChange({ field, from, to, cause }: FieldChange): string {
  const what = field === 'part' ? 'their part' : 'this';
  if (to === 'done') return `finished ${what}`;
  if (cause) return cause === 'missed' ? 'closed this as missed' : `couldn’t do ${what}`;
  if (to === 'cancelled') return `cancelled ${what}`;
  if (!isUnfinished(from as TaskStatus)) return `reopened ${what}`;
  return to === 'inProgress' ? `started ${what}` : `paused ${what}`;
}

function answerChange({ from, to, about, outOfRange }: FieldChange, hasPhotos: boolean): string {
  if (hasPhotos)
    return `${parseInt(to!) < parseInt(from ?? '0') ? 'removed a photo from' : 'added a photo to'} ${quoted(about)}`;
  if (to === null) return `took back ${from ?? 'the answer'} for ${quoted(about)}`;
  const flag = outOfRange ? ', which is out of range' : '';
  return from === null
    ? `answered ${quoted(about)}: ${to}${flag}`
    : `changed ${quoted(about)} from ${from} to ${to}${flag}`;
}

/** What someone did, to follow their name. */
export function changeLabel(change: FieldChange, entry: TimelineEntry, now: number): string {
  const { field, from, to, about } = change;
  const day = (value: string) => (value.includes('T') ? formatMoment(value, now) : formatDay(value, now));
  switch (field) {
    case 'title':
      return `renamed this from ${quoted(from)} to ${quoted(to)}`;
    case 'description':
      return from ? `${to ? 'changed' : 'removed'} the instructions, which read ${quoted(from)}` : 'added instructions';
    case 'creator':
      return `made ${to} the owner`;
    case 'assignee':
      return `gave this to ${to}${from ? ` instead of ${from}` : ''}`;
    case 'due':
      if (!to) return `removed the due date (${day(from!)})`;
      return from ? `moved this from ${day(from)} to ${day(to)}` : `made this due ${day(to)}`;
    case 'priority':
      return `made this ${to} priority`;
    case 'status':
    case 'part':
      return statusChange(change);
    case 'repeat':
      return to ? `made this repeat ${repeatLabel(JSON.parse(to)).replace('Every', 'every')}` : 'stopped the repeat';
    case 'reminder':
      return to ? `set the reminder to ${reminderLabel(Number(to), false)}` : 'removed the reminder';
    case 'step':
      if (from === null || to === null) return `${to ? 'added' : 'removed'} the step ${quoted(to ?? from)}`;
      return from === to ? `changed what ${quoted(to)} asks for` : `reworded ${quoted(from)} to ${quoted(to)}`;
    case 'stepOrder':
      return 'reordered the steps';
    case 'tick':
      return to ? `ticked ${quoted(to)}` : `unticked ${quoted(from)}`;
    case 'answer':
      return answerChange(change, entry.attachments.length > 0);
    case 'attachment':
      return to ? `attached ${to}` : `removed ${from}`;
    case 'excused':
      return to ? `excused ${to}` : `counted ${from} in again`;
    case 'checkedBy':
      return to
        ? `asked for a check by ${CHECKER_LABELS[to as CheckedBy].toLowerCase()}`
        : 'no longer asks for a check';
    case 'review': {
      const what = about ? `${about}’s work` : 'this';
      return to === 'accepted' ? `accepted ${what}` : `sent ${what} back`;
    }
    case 'undo':
      return 'undid the reopening';
    case 'deleted':
      return to ? 'deleted this' : 'restored this';
  }
}
