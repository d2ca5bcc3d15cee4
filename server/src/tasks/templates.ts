import { definitionOf, MAX_TASK_TEMPLATES, taskTemplateRoutes } from '@muster/contract';
import type { RouteRequest, TaskTemplate } from '@muster/contract';
import { groupIdsOf } from '../groups';
import { conflict, fetchPage, forbidden, isRetry, mergeEdit, newId, notFound, onRoute } from '../platform';
import type { Scope, Tx, UserActor } from '../platform';
import { requireOwnGroup } from './access';
import type { TaskTemplateRow } from './tables';

type Draft = RouteRequest<typeof taskTemplateRoutes.create>['body'];

const visibleTemplates = (scope: Scope, actor: UserActor) =>
  scope.db
    .selectFrom('taskTemplates')
    .leftJoin('conversations', 'conversations.id', 'audienceId')
    .leftJoin('memberships', (join) => join.onRef('conversationId', '=', 'audienceId').on('userId', '=', actor.id))
    .selectAll('taskTemplates')
    .select(['conversations.name as groupName', 'memberships.role'])
    .where((row) => row('audienceId', '=', actor.id).or('audienceId', 'in', groupIdsOf(scope, actor.id)));

const present = (actor: UserActor, row: TaskTemplateRow & { groupName: string | null; role: string | null }) =>
  ({
    id: row.id,
    title: row.title,
    description: row.description,
    priority: row.priority,
    checklist: JSON.parse(row.checklist).map(definitionOf),
    checkedBy: row.checkedBy,
    groupId: row.role ? row.audienceId : null,
    groupName: row.groupName,
    can: { edit: row.ownerId === actor.id || row.role === 'admin' },
  }) satisfies TaskTemplate;

async function accessTemplate(scope: Scope, actor: UserActor, id: string): Promise<TaskTemplate> {
  await scope.lock(`taskTemplate:${id}`);
  const row = await visibleTemplates(scope, actor).where('taskTemplates.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('template');
  return present(actor, row);
}

async function accessOwnTemplate(tx: Tx, actor: UserActor, id: string): Promise<TaskTemplate> {
  const template = await accessTemplate(tx, actor, id);
  if (!template.can.edit) throw forbidden("Only a template's author and its group's admins can change it.");
  return template;
}

async function columnsFor(tx: Tx, actor: UserActor, id: string, draft: Draft) {
  if (draft.groupId) await requireOwnGroup(tx, actor, draft.groupId, 'groupId');
  const audienceId = draft.groupId ?? actor.id;
  const { count } = await tx.db
    .selectFrom('taskTemplates')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('audienceId', '=', audienceId)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (count >= MAX_TASK_TEMPLATES)
    throw conflict(`There can be up to ${MAX_TASK_TEMPLATES} templates. Delete one first.`);
  const { title, description = '', priority = 'normal', checklist = [], checkedBy = null } = draft;
  return {
    audienceId,
    title,
    description,
    priority,
    checklist: JSON.stringify(checklist.map(definitionOf)),
    checkedBy,
  };
}

const updateTemplate = ({ db }: Tx, id: string, columns: Partial<TaskTemplateRow>) =>
  db.updateTable('taskTemplates').set(columns).where('id', '=', id).execute();

export const templateRoutes = [
  onRoute(taskTemplateRoutes.list, async ({ ctx, actor, query }) => {
    const page = await fetchPage(
      visibleTemplates(ctx, actor),
      { by: { title: 'text', 'taskTemplates.id': 'text' } },
      query,
    );
    return { ...page, items: page.items.map((row) => present(actor, row)) };
  }),
  onRoute(taskTemplateRoutes.create, ({ ctx, actor, body }) =>
    ctx.write(async (tx) => {
      const { id = newId() } = body;
      const existing = await tx.db
        .selectFrom('taskTemplates')
        .select('ownerId')
        .where('id', '=', id)
        .executeTakeFirst();
      if (!isRetry(actor, existing?.ownerId)) {
        const row = { id, ownerId: actor.id, ...(await columnsFor(tx, actor, id, body)) };
        await tx.db.insertInto('taskTemplates').values(row).execute();
      }
      return accessTemplate(tx, actor, id);
    }),
  ),
  onRoute(taskTemplateRoutes.replace, ({ ctx, actor, params: { id }, body: edit }) =>
    ctx.write(async (tx) => {
      const body = mergeEdit(await accessOwnTemplate(tx, actor, id), edit);
      // Whoever takes a template out of a group becomes its owner.
      await updateTemplate(tx, id, {
        ...(!body.groupId && { ownerId: actor.id }),
        ...(await columnsFor(tx, actor, id, body)),
      });
      return accessTemplate(tx, actor, id);
    }),
  ),
  onRoute(taskTemplateRoutes.remove, ({ ctx, actor, params: { id } }) =>
    ctx.write(async (tx) => {
      await accessOwnTemplate(tx, actor, id);
      await updateTemplate(tx, id, { audienceId: null });
    }),
  ),
];
