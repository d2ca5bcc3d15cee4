import { DEFAULT_REMINDER_MINUTES } from '@muster/contract';
import type { GroupMode, PersonRef, Repeat, Step, Task, TaskPriority } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { storedValue } from '@/services/storage/storedValue';
import { addDays, dayOf, deviceTimeZone, localMoment, timeOf } from '@/utils/dates';
import { queueChange } from './changes';
import type { Fields, Names, NewTaskLinks } from './pending';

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
};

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
    checklist: task.checklist.map(({ id, text }) => ({ id, text })),
  };
}

export const dueFields = ({ day, time }: Due) => ({
  dueDate: time ? null : day,
  dueAt: day && time ? localMoment(day, time).toISOString() : null,
  timeZone: deviceTimeZone(),
});

/** The first day from this one on that a repeat falls on. */
export function firstDayOf({ weekdays = [] }: Repeat, from: string): string {
  const waits = weekdays.map((weekday) => (weekday + 7 - localMoment(from).getDay()) % 7);
  return waits.length > 0 ? addDays(from, Math.min(...waits)) : from;
}

export const filledSteps = (steps: Step[]) =>
  steps.map(({ id, text }) => ({ id, text: text.trim() })).filter(({ text }) => text);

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
