import { pinRoutes } from '@muster/contract';
import { accessPerson } from '../../directory';
import { onRoute } from '../../platform';
import { issueBadges, removeOwnPin, setOwnPin } from '../actions/pins';
import { mayHavePin, pinOf } from '../methods/pin';
import { readPolicy } from '../policy';

export const pinHandlers = [
  onRoute(pinRoutes.status, async ({ ctx, actor }) => ({
    hasPin: !!(await pinOf(ctx, actor.id)),
    isAllowed: mayHavePin(await readPolicy(ctx), await accessPerson(ctx, actor.id)),
  })),
  onRoute(pinRoutes.set, ({ ctx, actor, body }) => setOwnPin(ctx, actor, body.pin)),
  onRoute(pinRoutes.remove, ({ ctx, actor }) => ctx.write((tx) => removeOwnPin(tx, actor))),
  onRoute(pinRoutes.issueBadges, ({ ctx, actor, body }) => ctx.write((tx) => issueBadges(tx, actor, body.userIds))),
];
