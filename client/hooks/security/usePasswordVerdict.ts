import {
  authRoutes,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordLength,
  SAME_PASSWORD,
  type RouteInput,
} from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { api } from '@/services/api';
import { countOf } from '@/utils/text';

/** Whose password it will be, in whichever form is known. `current` is the one that they have typed as their present one. */
export type PasswordOwner = Omit<RouteInput<typeof authRoutes.ratePassword>['body'], 'password'> & { current?: string };

/** What to say of a new password while it is typed, and in which tone. */
export function usePasswordVerdict(
  typed: string,
  { current, ...owner }: PasswordOwner,
): ['muted' | 'danger' | 'success', string] {
  const password = useDebounced(typed, 300);
  const body = { ...owner, password };
  const { data } = useQuery({
    queryKey: [authRoutes.ratePassword.path, body],
    queryFn: () => api(authRoutes.ratePassword, { body }),
    enabled: authRoutes.ratePassword.body.safeParse(body).success,
    gcTime: 0,
  });
  const length = passwordLength(typed);
  if (length === 0) return ['muted', `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`];
  if (length < MIN_PASSWORD_LENGTH)
    return ['muted', `${countOf(MIN_PASSWORD_LENGTH - length, 'more character')} to go.`];
  if (length > MAX_PASSWORD_LENGTH) return ['danger', `Use at most ${MAX_PASSWORD_LENGTH} characters.`];
  if (typed === current) return ['danger', SAME_PASSWORD];
  if (!data || password !== typed) return ['muted', 'Long enough.'];
  return data.problem ? ['danger', data.problem] : ['success', 'This is a good password.'];
}
