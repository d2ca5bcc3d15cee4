import { apiTokenRoutes, DAY, type ApiToken, type TokenScope } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { dayOf, endOfDay } from '@/utils/dates';

export const useApiTokens = () => useApiQuery(apiTokenRoutes.list, {}, { alwaysFresh: true });

export const useCreateApiToken = () =>
  useForm({
    initial: {
      name: '',
      scopes: [] as TokenScope[],
      groupIds: [] as ApiToken['groups'],
      expiresAt: dayOf(useNow() + 365 * DAY),
    },
    schema: apiTokenRoutes.create.body,
    toInput: ({ groupIds, expiresAt, ...values }) => ({
      ...values,
      groupIds: values.scopes.includes('tasks') ? groupIds.map(({ id }) => id) : [],
      expiresAt: endOfDay(expiresAt),
    }),
    async onSubmit(body, { id }) {
      const created = await api(apiTokenRoutes.create, { body: { ...body, id } });
      await refetch(apiTokenRoutes.list);
      return created;
    },
  });

export const useRevokeApiToken = ({ id, name }: ApiToken) =>
  useAction(async () => {
    const message = 'The system that uses it stops working at once. This cannot be undone.';
    if (!(await askToConfirm({ title: `Revoke ${name}?`, message, action: 'Revoke' }))) return;
    await api(apiTokenRoutes.revoke, { params: { id } });
    await refetch(apiTokenRoutes.list);
    toast.done(`${name} revoked`);
  });
