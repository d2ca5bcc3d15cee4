import { siteHelpRoutes, type HelpedPerson } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const usePeopleToHelp = (id: string, typed: string) =>
  useApiPages(
    siteHelpRoutes.list,
    { params: { id }, query: { q: useDebounced(typed.trim()) } },
    { alwaysFresh: true, holdPrevious: true },
  );

export const useUnlockAtSite = (id: string, { id: userId }: HelpedPerson) =>
  useAction(async () => {
    await api(siteHelpRoutes.unlock, { params: { id, userId } });
    void refetch(siteHelpRoutes.list);
    toast.done('Unlocked');
  });

export const useIssueSlipAtSite = (id: string, { id: userId, name }: HelpedPerson, onIssued: (text: string) => void) =>
  useAction(async () => {
    const message = `${name} is signed out everywhere, and their PIN, badge and password stop working.`;
    if (!(await askToConfirm({ title: 'Issue a new slip?', message, action: 'Issue' }))) return;
    onIssued((await api(siteHelpRoutes.issueSlip, { params: { id, userId } })).temporaryPassword);
    void refetch(siteHelpRoutes.list);
  });

export const issueBadgeAtSite = (id: string, { id: userId }: HelpedPerson) =>
  api(siteHelpRoutes.issueBadge, { params: { id, userId } });
