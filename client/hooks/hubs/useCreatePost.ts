import { postRoutes, shiftDay, type Post } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { storePost } from '@/services/hubs/live';
import { localMoment } from '@/utils/dates';

const lastMomentOf = (day: string) => new Date(localMoment(shiftDay(day, 1)).getTime() - 1).toISOString();

export function useCreatePost(hubId: string) {
  return useForm({
    keptAs: `hub:${hubId}:post`,
    initial: { type: 'question' as Post['type'], body: '', options: ['', ''], closesAt: null as string | null },
    schema: postRoutes.create.body,
    toInput: ({ options, closesAt, ...post }) =>
      post.type === 'survey' ? { ...post, options, closesAt: closesAt && lastMomentOf(closesAt) } : post,
    async onSubmit(post, { id }) {
      storePost(await api(postRoutes.create, { params: { id: hubId }, body: { ...post, id } }));
      router.replace(`/hubs/${hubId}/posts/${id}`);
    },
  });
}
