import { hubRoutes, postRoutes, type Hub, type Post } from '@muster/contract';
import { editItems, refetch, storeAnswer } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

export function storeHub(hub: Hub): void {
  storeAnswer(hubRoutes.get, { params: { id: hub.id } }, hub);
  editItems(hubRoutes.list, {}, (hubs) => hubs.map((other) => (other.id === hub.id ? hub : other)));
  void refetch(hubRoutes.list);
}

export function storePost(post: Post): void {
  const inHub = { params: { id: post.hubId } };
  storeAnswer(postRoutes.get, { params: { id: post.id } }, post);
  editItems(postRoutes.list, inHub, (posts) => posts.map((other) => (other.id === post.id ? post : other)));
  void refetch(postRoutes.list, inHub);
}

export function dropPost({ id, hubId }: Post): void {
  editItems(postRoutes.list, { params: { id: hubId } }, (posts) => posts.filter((other) => other.id !== id));
}

export async function refetchThread(id: string): Promise<void> {
  await Promise.all([refetch(postRoutes.get, { params: { id } }), refetch(postRoutes.replies, { params: { id } })]);
}

onServerEvent('notification:new', (notification) => {
  if ('removed' in notification || notification.targetType !== 'post') return;
  void refetchThread(notification.targetId);
  void refetch(postRoutes.list);
});
