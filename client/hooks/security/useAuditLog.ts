import { auditRoutes, type AuditFilter } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiPages } from '@/hooks/useApiQuery';
import { saveCsv } from '@/services/files/csv';

export const useAuditLog = (query: AuditFilter & { limit?: number }) =>
  useApiPages(auditRoutes.list, { query }, { alwaysFresh: true, holdPrevious: true });

export const useExportAuditLog = (query: AuditFilter) =>
  useAction(() => saveCsv(auditRoutes.export, { query }, 'audit-log.csv'));
