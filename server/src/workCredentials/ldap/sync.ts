import { everyHoursSchema, HOUR, MINUTE, PREVIEWED_ENTRIES, syncRunSchema } from '@muster/contract';
import type { SyncPreview, SyncRun, SyncStatus } from '@muster/contract';
import { z } from 'zod';
import { recordAudit } from '../../audit';
import { applyStaffChanges, batchesOfChanges, holdsRole } from '../../directory';
import { appLink, batchesOf, conflict, defineSetting, hashToken, isoTime, queueMail, SYSTEM } from '../../platform';
import type { ActorRef, Context, Job, Scope, Tx } from '../../platform';
import { linkAccounts } from '../links';
import { DirectoryFault, refuseDirectoryFault } from './connection';
import { ldapAuthority, ldapSetting, requireDirectory, syncScopeOf, type LdapConnection } from './settings';
import { planSync, type SyncPlan } from './syncPlan';

/** Fewer than in an import, since each is also linked and audited. */
const PEOPLE_PER_TRANSACTION = 200;

const syncStateSchema = z.object({
  everyHours: everyHoursSchema.default(0),
  /** The settings with which an admin last applied a preview. The schedule runs only with those. */
  approvedScope: z.string().default(''),
  last: syncRunSchema.nullable().default(null),
  /** Counts the syncs that began to write. One that is overtaken stops, since its plan is out of date. */
  generation: z.number().default(0),
});
type SyncState = z.output<typeof syncStateSchema>;
const syncState = defineSetting('ldapSync', syncStateSchema);

async function editState(tx: Tx, edit: (state: SyncState) => Partial<SyncState>): Promise<SyncState> {
  await tx.lock('ldapSync');
  const before = await syncState.read(tx);
  await syncState.write(tx, { ...before, ...edit(before) });
  return before;
}

export async function syncStatus(scope: Scope): Promise<SyncStatus> {
  const [settings, { everyHours, approvedScope, last }] = [await ldapSetting.read(scope), await syncState.read(scope)];
  const canSchedule = !!settings?.enabled && syncScopeOf(settings) === approvedScope;
  return { enabled: !!settings?.enabled, everyHours: canSchedule ? everyHours : 0, canSchedule, last };
}

export async function scheduleSync(tx: Tx, actor: ActorRef, everyHours: SyncStatus['everyHours']) {
  if (everyHours && !(await syncStatus(tx)).canSchedule) {
    throw conflict('Preview and apply one sync with these settings first.', 'previewFirst');
  }
  await editState(tx, () => ({ everyHours }));
  await recordAudit(tx, { action: 'sync.scheduled', actor, details: { everyHours } });
  return syncStatus(tx);
}

async function planForAdmin(ctx: Context, actor: ActorRef) {
  const connection = await requireDirectory(ctx);
  const { generation } = await syncState.read(ctx);
  const plan = await planSync(ctx, connection, actor).catch(refuseDirectoryFault);
  const previewed = `${syncScopeOf(connection.settings)} ${hashToken(plan.leaverIds.join())}`;
  return { connection, generation, plan, ticket: ctx.secrets.sign('syncPreview', previewed) };
}

export async function previewSync(ctx: Context, actor: ActorRef): Promise<SyncPreview> {
  const { plan, ticket } = await planForAdmin(ctx, actor);
  const { counts, entries, sites, reviews, warning } = plan;
  for (const list of Object.values(entries)) if (list !== entries.leavers) list.splice(PREVIEWED_ENTRIES);
  return { counts, entries, sites, reviews, warning, ticket };
}

/** Admins get one mail when scheduled syncs stop working, not one for every run. */
async function recordRun(tx: Tx, actor: ActorRef, result: Omit<SyncRun, 'at'>): Promise<SyncRun> {
  const run = { at: isoTime(tx.now()), ...result };
  const { last } = await editState(tx, () => ({ last: run }));
  const details = { ...run.counts, message: run.message ?? undefined };
  await recordAudit(tx, { action: `sync.${run.outcome}`, actor, details });
  if (run.outcome === 'done' || run.outcome === last?.outcome) return run;
  const text = `${run.message}\n\nNothing was changed. Review it at ${appLink(tx, '/admin/work-credentials')}\n`;
  const admins = tx.db.selectFrom('users').select('email').where(holdsRole('directoryAdmin'));
  for (const { email } of await admins.where('status', '=', 'active').execute()) {
    await queueMail(tx, { to: email, subject: 'The directory sync needs your attention', text });
  }
  return run;
}

interface Planned {
  connection: LdapConnection;
  plan: SyncPlan;
  /** As it was before the directory was read. */
  generation: number;
}

/** Each batch is whole by itself, so the next sync finishes whatever a crash leaves undone. */
async function apply(ctx: Context, { connection, plan, generation }: Planned, actor: ActorRef) {
  const { settings } = connection;
  const advance = (tx: Tx, from: number) =>
    editState(tx, (state) => {
      if (state.generation !== from) throw conflict('Another sync ran meanwhile. Preview again.', 'previewAgain');
      return { generation: generation + 1 };
    });
  await ctx.write((tx) => advance(tx, generation));

  const planned = new Set(plan.changes.flatMap((change) => ('id' in change ? change.id : [])));
  const link = (tx: Tx, userIds: string[]) => {
    const links = userIds.flatMap((userId) => {
      const subject = plan.newLinks.get(userId);
      return subject ? { userId, subject } : [];
    });
    return linkAccounts(tx, { ...ldapAuthority(settings), method: settings.signInMethod, actor }, links);
  };
  for (const batch of batchesOfChanges(plan.changes, PEOPLE_PER_TRANSACTION)) {
    await ctx.write(
      async (tx) => {
        await advance(tx, generation + 1);
        const written = await applyStaffChanges(tx, batch, { source: 'sync', actor });
        await link(
          tx,
          written.map(({ id }) => id),
        );
      },
      { isBulk: true },
    );
  }
  const onlyLinked = [...plan.newLinks.keys()].filter((id) => !planned.has(id));
  for (const batch of batchesOf(onlyLinked, PEOPLE_PER_TRANSACTION))
    await ctx.write((tx) => link(tx, batch), { isBulk: true });

  const approvedScope = syncScopeOf(settings);
  return ctx.write(async (tx) => {
    await editState(tx, (state) => (state.approvedScope === approvedScope ? {} : { approvedScope, everyHours: 0 }));
    return recordRun(tx, actor, { outcome: 'done', message: null, counts: plan.counts });
  });
}

export async function syncNow(ctx: Context, actor: ActorRef, request: { ticket: string; confirmed: boolean }) {
  const { ticket, ...planned } = await planForAdmin(ctx, actor);
  const { warning, counts } = planned.plan;
  if (ticket !== request.ticket) {
    throw conflict('The settings or the leavers have changed since the preview. Preview again.', 'previewAgain');
  }
  if (warning && counts.found === 0) throw conflict(warning, 'nobodyFound');
  if (warning && !request.confirmed) throw conflict(warning, 'confirmLeavers');
  return apply(ctx, planned, actor);
}

export const scheduledSyncJob: Job<null> = {
  kind: 'ldapSync',
  label: 'Syncing the directory',
  everyMs: 5 * MINUTE,
  async perform(ctx) {
    const { everyHours, last } = await syncStatus(ctx);
    const connection = await ldapSetting.whenEnabled(ctx);
    const waitMs = (last?.outcome === 'failed' ? 1 : everyHours) * HOUR;
    if (!everyHours || !connection || (last && ctx.now() < Date.parse(last.at) + waitMs)) return;
    const { generation } = await syncState.read(ctx);
    try {
      const plan = await planSync(ctx, connection, SYSTEM);
      if (!plan.warning) await apply(ctx, { connection, plan, generation }, SYSTEM);
      else
        await ctx.write((tx) => recordRun(tx, SYSTEM, { outcome: 'held', message: plan.warning, counts: plan.counts }));
    } catch (error) {
      if (!(error instanceof DirectoryFault)) throw error;
      await ctx.write((tx) => recordRun(tx, SYSTEM, { outcome: 'failed', message: error.message, counts: null }));
    }
  },
};
