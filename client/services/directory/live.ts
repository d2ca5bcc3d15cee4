import { directoryRoutes, type Person } from '@muster/contract';
import { refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { storedUser, useSession } from '@/stores/session';

/** Shows a changed profile at once, in the session too if it is the signed-in person's. */
export function storePerson(person: Person): void {
  void refetch(directoryRoutes.person);
  void refetch(directoryRoutes.search);
  const me = useSession.getState().user;
  if (me?.id !== person.id) return;
  const user = { ...me, ...person };
  storedUser.write(user);
  useSession.setState({ user });
}

onServerEvent('me:update', storePerson);
