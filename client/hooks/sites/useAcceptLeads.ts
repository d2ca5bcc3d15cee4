import { siteAdminRoutes, type SuggestedLead } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchSites } from '@/services/sites/refetchSites';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

export const useAcceptLeads = () =>
  useAction(async (suggestions: SuggestedLead[]) => {
    const leads = suggestions.map(({ siteId, person }) => ({ siteId, userId: person.id }));
    const { accepted, skipped } = await api(siteAdminRoutes.acceptLeads, { body: { leads } });
    await refetchSites();
    const note = skipped > 0 ? `. ${countOf(skipped, 'site has', 'sites have')} changed since this list was shown` : '';
    toast.done(`${countOf(accepted, 'lead')} appointed${note}`);
  });
