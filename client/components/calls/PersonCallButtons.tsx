import type { Person } from '@muster/contract';

export function PersonCallButtons(_props: { person: Person }) {
  return null;
}
