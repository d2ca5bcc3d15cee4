import { DAY, END_NOTICE_DAYS, sponsorRoutes, TERM_DAYS, type Sponsored } from '@muster/contract';
import { accessPerson, presentPersonRef, type UserRow } from '../../directory';
import {
  fetchPage,
  forbidden,
  invalid,
  notFound,
  onRoute,
  optionalIsoTime,
  type Scope,
  type UserActor,
} from '../../platform';
import { isRevoked, requireFullSignIn } from '../access';
import { updateAccount } from '../actions/accounts';
import { formatMoment, notifyAccount } from '../notices';

/** Only in the last week, or extensions could be stacked into years at one sitting. */
function latestExtension(scope: Scope, user: UserRow): number | null {
  const { expiresAt } = user;
  if (expiresAt === null || isRevoked(user) || expiresAt > scope.now() + END_NOTICE_DAYS * DAY) return null;
  return Math.max(expiresAt, scope.now()) + TERM_DAYS * DAY;
}

function presentSponsored(scope: Scope, user: UserRow): Sponsored {
  return {
    ...presentPersonRef(user),
    company: user.company,
    expiresAt: optionalIsoTime(user.expiresAt),
    isRevoked: isRevoked(user),
    canExtendTo: optionalIsoTime(latestExtension(scope, user)),
  };
}

async function accessSponsored(scope: Scope, actor: UserActor, id: string): Promise<UserRow> {
  const user = await accessPerson(scope, id);
  if (user.sponsorId !== actor.id) throw notFound('person');
  return user;
}

export const sponsorHandlers = [
  onRoute(sponsorRoutes.list, async ({ ctx, actor, query }) => {
    const sponsored = ctx.db.selectFrom('users').selectAll().where('sponsorId', '=', actor.id);
    const page = await fetchPage(sponsored, { by: { sortName: 'text', id: 'text' } }, query);
    return { ...page, items: page.items.map((user) => presentSponsored(ctx, user)) };
  }),

  onRoute(sponsorRoutes.get, async ({ ctx, actor, params }) =>
    presentSponsored(ctx, await accessSponsored(ctx, actor, params.id)),
  ),

  onRoute(sponsorRoutes.extend, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => {
      const user = await accessSponsored(tx, actor, params.id);
      requireFullSignIn(actor);
      const wanted = Date.parse(body.expiresAt);
      if (isRevoked(user)) throw forbidden('This access was revoked. Only a directory admin can restore it.');
      if (wanted === user.expiresAt) return presentSponsored(tx, user);
      const latest = latestExtension(tx, user);
      if (latest === null) throw forbidden(`Access can be extended in its last ${END_NOTICE_DAYS} days.`);
      if (wanted > latest || wanted <= latest - TERM_DAYS * DAY) {
        throw invalid(`Choose a later date, up to ${TERM_DAYS} days on.`, 'expiresAt');
      }
      const extended = await updateAccount(tx, actor, user.id, body);
      await notifyAccount(tx, user, {
        title: `${actor.name} extended your access`,
        body: `It now ends on ${await formatMoment(tx, wanted, user.id, actor.id)}.`,
      });
      return presentSponsored(tx, extended);
    }),
  ),
];
