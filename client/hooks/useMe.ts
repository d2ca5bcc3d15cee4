import type { Role, User } from '@muster/contract';
import { useState } from 'react';
import { useSession } from '@/stores/session';

/** The signed-in person. A screen that is still mounted during sign-out keeps the person that it opened with. */
export function useMe(): User {
  const user = useSession((state) => state.user);
  const [atMount] = useState(user);
  return (user ?? atMount)!;
}

export const useHasRole = (role: Role) => useSession((state) => state.user?.roles.includes(role) ?? false);
