import { consoleRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { listAccounts } from './queries';

export const routes = [onRoute(consoleRoutes.people, ({ ctx, actor, query }) => listAccounts(ctx, actor, query))];
