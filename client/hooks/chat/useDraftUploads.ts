import type { Attachment } from '@muster/contract';
import { create } from 'zustand';
import { finished, useUploadsOver, type Upload } from '@/hooks/files/useUploads';
import { useMe } from '@/hooks/useMe';
import { storedValue } from '@/services/storage/storedValue';
import { useSession } from '@/stores/session';

/** The lists that have an upload under way, by draft. They live here so that it carries on when the composer closes. */
const useUnderWay = create<Record<string, Upload[] | undefined>>(() => ({}));

useSession.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  for (const upload of Object.values(useUnderWay.getState()).flat()) upload?.cancel?.();
  useUnderWay.setState({}, true);
});

/** The files of a message's draft. Finished ones are kept on the device with it. */
export function useDraftUploads(name: string) {
  const ownerId = useMe().id;
  // Stored as text, like every other draft.
  const stored = storedValue<string>(`draft:${name}`);
  const itemsIn = (underWay: Record<string, Upload[] | undefined>) =>
    underWay[name] ?? (JSON.parse(stored.read() ?? '[]') as Attachment[]).map(finished);

  return useUploadsOver(name, itemsIn(useUnderWay()), (change) => {
    if (useSession.getState().user?.id !== ownerId) return;
    const items = change(itemsIn(useUnderWay.getState()));
    const attachments = items.flatMap((item) => item.attachment ?? []);
    if (attachments.length > 0) stored.write(JSON.stringify(attachments));
    else stored.remove();
    useUnderWay.setState({ [name]: attachments.length < items.length ? items : undefined });
  });
}
