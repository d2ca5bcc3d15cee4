import { submissionRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useApprovalCount = () => useApiQuery(submissionRoutes.approvalCount, {}, { keep: true }).data?.count ?? 0;
