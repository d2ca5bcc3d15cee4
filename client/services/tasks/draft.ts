import { DEFAULT_REMINDER_MINUTES, definitionOf } from '@muster/contract';
import type { CheckedBy, GroupMode, PersonRef, Repeat, Step, Task, TaskPriority } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { storedValue } from '@/services/storage/storedValue';
import { dayOf, deviceTimeZone, localMoment, timeOf } from '@/utils/dates';
import { queueChange } from './changes';
import type { Fields, Names, NewTaskLinks } from './taskChange';

const MAX_RECENT = 40;

/** With neither a person nor a group, the task is the author's own. */
export interface Assignee {
  person?: PersonRef | null;
  group?: { id: string; name: string; mode: GroupMode } | null;
}

/** On this device's clock. Without a time, the task is due all day. */
export interface Due {
  day: string | null;
  time: string | null;
}

export interface TaskDraft {
  title: string;
  description: string;
  assignee: Assignee;
  due: Due;
  priority: TaskPriority;
  repeat: Repeat | null;
  reminderMinutes: number | null;
  checklist: Step[];
  checkedBy: CheckedBy | null;
}

export const BLANK_DRAFT: TaskDraft = {
  title: '',
  description: '',
  assignee: {},
  due: { day: null, time: null },
  priority: 'normal',
  repeat: null,
  reminderMinutes: DEFAULT_REMINDER_MINUTES,
  checklist: [],
  checkedBy: null,
};

const stepOf = (step: Step): Step => ({ id: step.id, ...definitionOf(step) });

export function draftOf(task: Task): TaskDraft {
  const { title, description, priority, repeat, reminderMinutes, assigneeGroupId, dueAt, dueDate } = task;
  const group = assigneeGroupId ? { id: assigneeGroupId, name: task.groupName!, mode: task.groupMode! } : null;
  return {
    title,
    description,
    priority,
    repeat,
    reminderMinutes,
    assignee: { person: task.assignee, group },
    due: dueAt && !dueDate ? { day: dayOf(dueAt), time: timeOf(dueAt) } : { day: dueDate, time: null },
    checklist: task.checklist.map(stepOf),
    checkedBy: task.checkedBy,
  };
}

export const dueFields = ({ day, time }: Due) => ({
  dueDate: time ? null : day,
  dueAt: day && time ? localMoment(day, time).toISOString() : null,
  timeZone: deviceTimeZone(),
});

/** An empty line is left out, unless it was made to ask for something. */
export const filledSteps = (steps: Step[]) =>
  steps.map((step) => stepOf({ ...step, text: step.text.trim() })).filter(({ text, kind }) => text || kind !== 'tick');

function fieldsByKey({ assignee: { person, group }, due, checklist, ...plain }: TaskDraft): Fields[] {
  return [
    ...Object.entries(plain).map(([field, value]) => ({ [field]: typeof value === 'string' ? value.trim() : value })),
    { assigneeUserId: person?.id ?? null, assigneeGroupId: group?.id ?? null, groupMode: group?.mode ?? null },
    dueFields(due),
    { checklist: filledSteps(checklist) },
  ];
}

/** A draft as a request's fields. Given where it started, only those that differ, so that other edits can merge. */
export function fieldsOf(draft: TaskDraft, start?: TaskDraft): Fields {
  const unchanged = new Set(start ? fieldsByKey(start).map((fields) => JSON.stringify(fields)) : []);
  return Object.assign({}, ...fieldsByKey(draft).filter((fields) => !unchanged.has(JSON.stringify(fields))));
}

/**
 * For "this and future ones", where what the editor shows must hold even if an earlier edit gave it to this occurrence
 * alone. A member's claim is no part of that, nor a monthly date, which a short month may have moved.
 */
export function seriesFieldsOf(draft: TaskDraft, start: TaskDraft, editsAll: boolean): Fields {
  const { assigneeUserId, assigneeGroupId, groupMode, dueAt, dueDate, timeZone, repeat, ...content } = fieldsOf(draft);
  return {
    ...(editsAll && content),
    ...(editsAll && !(assigneeGroupId && assigneeUserId) && { assigneeUserId, assigneeGroupId, groupMode }),
    ...((repeat?.every === 'day' || repeat?.every === 'week') && { dueAt, dueDate, timeZone }),
    ...fieldsOf(draft, start),
  };
}

/** A change of assignee, with the settings that follow from it. */
export function reassigned({ repeat, checkedBy }: TaskDraft, assignee: Assignee, isNew: boolean): Partial<TaskDraft> {
  return {
    assignee,
    repeat: repeat && isNew && assignee.group ? { ...repeat, closeMissed: repeat.closeMissed ?? true } : repeat,
    checkedBy: checkedBy === 'groupAdmins' && !assignee.group ? 'creator' : checkedBy,
  };
}

export const personRefOf = ({ id, name, photoUrl, isExternal }: PersonRef) => ({ id, name, photoUrl, isExternal });

export const namesOf = ({ person, group }: Assignee): Names => ({ assignee: person, groupName: group?.name });

/** Offered first, and the only people who can be chosen without a connection. */
export const recentAssignees = storedValue<PersonRef[]>('session:recentAssignees');

export function queueNewTask(draft: TaskDraft, links: NewTaskLinks = {}): string {
  const task = { id: randomUUID(), title: draft.title.trim() };
  const fields = { ...fieldsOf(draft), title: task.title };
  queueChange(task, { type: 'create', fields, names: namesOf(draft.assignee), ...links });
  const { person } = draft.assignee;
  const others = (recentAssignees.read() ?? []).filter(({ id }) => id !== person?.id);
  if (person) recentAssignees.write([person, ...others].slice(0, MAX_RECENT));
  return task.id;
}

/** What the editor starts from when another screen has begun a task. */
export const prefilledDraft = storedValue<{ draft: TaskDraft } & NewTaskLinks>('draft:handedTask');
