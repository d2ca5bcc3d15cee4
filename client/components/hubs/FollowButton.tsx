import type { Hub } from '@muster/contract';
import { Button } from '@/components/ui';
import { useToggleFollow } from '@/hooks/hubs/useToggleFollow';

export function FollowButton({ hub }: { hub: Hub }) {
  const toggle = useToggleFollow(hub);
  return (
    <Button
      variant={hub.following ? 'secondary' : 'primary'}
      label={hub.following ? 'Unfollow' : 'Follow'}
      disabled={toggle.isPending}
      onPress={toggle.run}
    />
  );
}
