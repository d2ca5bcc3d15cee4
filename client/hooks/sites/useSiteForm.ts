import { siteAdminRoutes, type AdminSite, type PersonRef } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchSites } from '@/services/sites/refetchSites';
import { toast } from '@/services/toast';

const { create, update } = siteAdminRoutes;

/** Edits a site, or adds one. A new site has nobody to lead it yet. */
export const useSiteForm = (site?: AdminSite) =>
  useForm({
    initial: {
      name: site?.name ?? '',
      region: site?.region ?? '',
      timeZone: site?.timeZone ?? '',
      leadIds: (site?.leads ?? []) as PersonRef[],
    },
    schema: update.body.required({ name: true }),
    toInput: ({ name, region, timeZone, leadIds }) => ({
      name,
      region: region.trim() || null,
      timeZone: timeZone.trim() || null,
      leadIds: leadIds.map(({ id }) => id).sort(),
    }),
    async onSubmit(body, { base }) {
      const saved = await (site
        ? api(update, { params: { id: site.id }, body: { ...body, base } })
        : api(create, { body }));
      await refetchSites();
      toast.done(site ? 'Saved' : `${saved.name} added`);
      return saved;
    },
  });
