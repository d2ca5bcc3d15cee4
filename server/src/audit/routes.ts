import { auditRoutes } from '@muster/contract';
import { csvDownload, onRoute } from '../platform';
import { EXPORT_HEADER } from './presenters';
import { exportRows, listEvents } from './queries';

export const routes = [
  onRoute(auditRoutes.list, ({ ctx, query }) => listEvents(ctx, query)),
  onRoute(auditRoutes.export, async ({ ctx, query, reply }) =>
    csvDownload(reply, 'audit-log.csv', EXPORT_HEADER, exportRows(ctx, query)),
  ),
];
