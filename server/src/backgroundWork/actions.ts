import type { WorkAction } from '@muster/contract';
import { recordAudit } from '../audit';
import { canMail, conflict, sendMailNow, type Context, type Tx, type UserActor } from '../platform';
import { resolveFailuresJob } from './jobs';

export async function resolveFailures(tx: Tx, actor: UserActor, request: WorkAction, personId?: string) {
  const action = request.action === 'retry' ? 'work.retried' : 'work.dismissed';
  await recordAudit(tx, { action, actor, subjectId: personId, details: { kind: request.kind } });
  await resolveFailuresJob.start(tx, { payload: { ...request, personId } });
}

export async function sendTestMail(ctx: Context, actor: UserActor, to: string) {
  if (!canMail(ctx)) throw conflict('This server cannot send mail. Set MUSTER_SMTP_URL and restart it.', 'noMail');
  const text = `${actor.name} sent this to check that Muster at ${ctx.config.publicUrl} can send mail. It can.`;
  const problem = await sendMailNow(ctx, { to, subject: 'A test mail from Muster', text });
  await ctx.write((tx) => recordAudit(tx, { action: 'mail.tested', actor, details: { to, accepted: !problem } }));
  return { problem };
}
