import { taskViewSchema } from '@muster/contract';
import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { showView, useTaskView } from '@/services/tasks/viewStore';

const FIELDS = Object.keys(taskViewSchema.shape);
const fieldsOf = (source: object = {}) =>
  Object.fromEntries(FIELDS.map((name) => [name, source[name as keyof object]]));

/** A link that names a view opens it; after that the address follows the view. */
export function useViewInUrl(): void {
  const view = useTaskView();
  const navigation = useNavigation();
  const address = JSON.stringify(fieldsOf(useRoute().params));
  const lastAddress = useRef('{}');
  const align = useCallback(() => {
    const isNewLink = address !== lastAddress.current && address !== '{}';
    const linked = isNewLink ? taskViewSchema.safeParse(JSON.parse(address)).data : undefined;
    if (linked) showView(linked);
    const fields = fieldsOf(linked ? useTaskView.getState() : view);
    lastAddress.current = JSON.stringify(fields);
    if (lastAddress.current !== address) navigation.setParams(fields as never);
  }, [address, view, navigation]);
  useFocusEffect(align);
}
