import type { Person } from '@muster/contract';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { callPerson } from '@/services/calls/callActions';
import { kindLabel } from '@/services/calls/wording';
import { useCallStore } from '@/stores/call';

export function PersonCallButtons({ person }: { person: Person }) {
  const me = useMe();
  const isJoining = useCallStore((state) => state.isJoining);
  if (person.id === me.id) return null;
  return (['voice', 'video'] as const).map((kind) => (
    <Button
      key={kind}
      variant="secondary"
      icon={kind === 'video' ? 'videocam' : 'call'}
      label={kindLabel({ kind })}
      className="grow"
      disabled={isJoining}
      onPress={() => void callPerson(person.id, kind)}
    />
  ));
}
