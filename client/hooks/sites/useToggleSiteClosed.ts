import { siteAdminRoutes, type AdminSite } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchSites } from '@/services/sites/refetchSites';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

const askToClose = ({ name, memberCount }: AdminSite) =>
  askToConfirm({
    title: `Close ${name}?`,
    message: `Its group is archived: ${countOf(memberCount, 'member')} can still read it, but nobody can write in it. Its leads stop being leads. Nothing is deleted.`,
    action: 'Close site',
    destructive: true,
  });

export const useToggleSiteClosed = (site: AdminSite) =>
  useAction(async () => {
    if (!site.closed && !(await askToClose(site))) return;
    await api(siteAdminRoutes.update, { params: { id: site.id }, body: { closed: !site.closed } });
    await refetchSites();
    toast.done(`${site.name} ${site.closed ? 'reopened' : 'closed'}`);
  });
