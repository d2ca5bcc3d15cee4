import { taskViewSchema, type TaskView } from '@muster/contract';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { storedValue } from '@/services/storage/storedValue';
import { useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/dates';

export const MY_TASKS: TaskView = { filter: 'assigned' };

const stored = storedValue<TaskView>('taskView');
const remembered = () => taskViewSchema.safeParse(stored.read()).data ?? MY_TASKS;

/** The view that the list, the board and the calendar share. */
export const useTaskView = create<TaskView>(remembered);

export function showView(view: TaskView): void {
  const given = Object.fromEntries(Object.entries(view).filter(([, value]) => value)) as TaskView;
  if (shallow(given, useTaskView.getState())) return;
  stored.write(given);
  useTaskView.setState(given, true);
}

export const changeView = (changes: Partial<TaskView>) => showView({ ...useTaskView.getState(), ...changes });

/** As the server needs it, to know the viewer's days. */
export const withTimeZone = <View extends object>(view: View) => ({ ...view, timeZone: deviceTimeZone() });

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) useTaskView.setState(user ? remembered() : MY_TASKS, true);
});
