import { siteAdminRoutes, type AdminRegion, type PersonRef } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchSites } from '@/services/sites/refetchSites';
import { toast } from '@/services/toast';

export const useRegionLeadsForm = ({ id, leads }: AdminRegion, onSaved: () => void) =>
  useForm({
    initial: { leadIds: leads as PersonRef[] },
    schema: siteAdminRoutes.updateRegion.body,
    toInput: ({ leadIds }) => ({ leadIds: leadIds.map((person) => person.id).sort() }),
    async onSubmit(body, { base }) {
      await api(siteAdminRoutes.updateRegion, { params: { id }, body: { ...body, base } });
      await refetchSites();
      toast.done('Saved');
      onSaved();
    },
  });
