import { directoryRoutes, type Person } from '@muster/contract';
import { editAnswer, refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { storedUser, useSession } from '@/stores/session';

/** Shows a changed profile at once, in the session too if it is the signed-in person's. */
export function storePerson(person: Person): void {
  editAnswer(directoryRoutes.person, { params: { id: person.id } }, () => person);
  void refetch(directoryRoutes.search);
  const me = useSession.getState().user;
  if (me?.id !== person.id) return;
  const user = { ...me, ...person };
  storedUser.write(user);
  useSession.setState({ user });
}

onServerEvent('me:update', storePerson);
