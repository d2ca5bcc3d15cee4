import type { Slice } from '@/hooks/publishing/useRollUp';

export function emptyText({ filter: { q, show }, publication: { state, progress } }: Slice): string {
  if (q) return 'No name matches.';
  if (show !== 'total') return show === 'attention' ? 'Nothing needs attention.' : 'There are none at the moment.';
  if (state === 'withdrawn') return 'Nobody here had done it.';
  return state === 'scheduled' || progress ? 'It has not reached anybody yet.' : 'Nobody here was asked to do it.';
}
