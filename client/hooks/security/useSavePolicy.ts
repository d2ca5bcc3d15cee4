import { accountAdminRoutes, signInPolicySchema, type SignInPolicy } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export function useSavePolicy(policy: SignInPolicy) {
  return useForm({
    initial: {
      ...policy,
      idleHours: String(policy.idleHours),
      totalDays: String(policy.totalDays),
      siteDeviceIdleMinutes: String(policy.siteDeviceIdleMinutes),
    },
    schema: signInPolicySchema,
    toInput: (values) => ({
      ...values,
      idleHours: Number(values.idleHours),
      totalDays: Number(values.totalDays),
      siteDeviceIdleMinutes: Number(values.siteDeviceIdleMinutes),
    }),
    async onSubmit(body, { base }) {
      storeAnswer(accountAdminRoutes.policy, {}, await api(accountAdminRoutes.setPolicy, { body: { ...body, base } }));
      toast.done('Policy saved');
    },
  });
}
