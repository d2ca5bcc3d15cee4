import { hubRoutes, type Hub } from '@muster/contract';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeHub } from '@/services/hubs/live';

export function FollowButton({ hub }: { hub: Hub }) {
  const toggle = useAction(async () =>
    storeHub(await api(hub.following ? hubRoutes.unfollow : hubRoutes.follow, { params: { id: hub.id } })),
  );
  return (
    <Button
      variant={hub.following ? 'secondary' : 'primary'}
      label={hub.following ? 'Unfollow' : 'Follow'}
      disabled={toggle.isPending}
      onPress={toggle.run}
    />
  );
}
