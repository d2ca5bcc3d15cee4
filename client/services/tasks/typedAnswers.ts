import { readingSchema, type ChecklistItem, type Task } from '@muster/contract';
import { create } from 'zustand';
import { storedValue } from '@/services/storage/storedValue';
import { useSession } from '@/stores/session';
import { readTypedNumber } from '@/utils/numbers';
import { queueAnswer } from './changes';

const stored = storedValue<Record<string, string>>('draft:stepAnswers');

/**
 * What is being typed into steps. It becomes an answer when its field is left, not at each key, or "1" on the way to
 * "18" would be reported as out of range.
 */
export const useTypedAnswers = create<Record<string, string | undefined>>(() => stored.read() ?? {});

export const typedKey = (task: Task, step: ChecklistItem) => `${task.id}:${step.id}`;

export function typeAnswer(task: Task, step: ChecklistItem, text: string | undefined): void {
  useTypedAnswers.setState({ [typedKey(task, step)]: text });
  const typed = useTypedAnswers.getState();
  if (Object.values(typed).some((it) => it !== undefined)) stored.write(typed as Record<string, string>);
  else stored.remove();
}

/** The value that a text stands for: null if it is empty, and undefined if it is no answer to this step. */
export function readAnswer({ kind }: ChecklistItem, text: string): number | string | null | undefined {
  if (text.trim() === '') return null;
  return kind === 'number' ? readingSchema.safeParse(readTypedNumber(text)).data : text.trim();
}

/** Queues what was typed into a step. Returns false, and keeps the text, if it cannot be read. */
export function saveTypedAnswer(task: Task, step: ChecklistItem): boolean {
  const text = useTypedAnswers.getState()[typedKey(task, step)];
  if (text === undefined) return true;
  const value = readAnswer(step, text);
  if (value === undefined) return false;
  if (value !== step.value) queueAnswer(task, step, { value });
  typeAnswer(task, step, undefined);
  return true;
}

export const reloadTypedAnswers = () =>
  useTypedAnswers.setState((useSession.getState().user && stored.read()) || {}, true);

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) reloadTypedAnswers();
});
