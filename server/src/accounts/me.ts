import type { User } from '@muster/contract';
import { accessPerson, presentUser, type UserRow } from '../directory';
import type { Feed, Scope, UserActor } from '../platform';
import { isPinSignIn } from './access';

/** Someone as their own sign-in knows them. By PIN they have no role. */
export const presentMe = (user: UserRow, signIn: Pick<UserActor, 'signedInWith'>): User => ({
  ...presentUser(user),
  ...(isPinSignIn(signIn) && { roles: [] }),
});

export const loadMe = async (scope: Scope, actor: UserActor) => presentMe(await accessPerson(scope, actor.id), actor);

export const meFeed: Feed<User> = {
  load: async (scope, actor) => [await loadMe(scope, actor)],
  async loadForEach(scope, id) {
    const user = await accessPerson(scope, id);
    return (actor) => presentMe(user, actor);
  },
};
