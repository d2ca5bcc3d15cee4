import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function forms1(db: Db) {
  await createTable(db, 'forms', {
    id: 'ctext not null',
    ownerId: 'ctext not null',
    sortTitle: 'ctext not null',
    sharedWith: 'ctext not null',
    version: 'integer not null',
    active: 'integer not null',
  });
  const formId = 'ctext not null references forms (id)';
  await createTable(
    db,
    'formVersions',
    {
      formId,
      version: 'integer not null',
      title: 'ctext not null',
      fields: 'ctext not null',
      steps: 'ctext not null',
    },
    ['formId', 'version'],
  );
  await createTable(db, 'formAudiences', { formId, audience: 'ctext not null', sortTitle: 'ctext not null' }, [
    'formId',
    'audience',
  ]);
  await createIndex(db, 'formAudiences', ['audience', 'sortTitle', 'formId']);
  await createTable(db, 'submissions', {
    id: 'ctext not null',
    templateId: formId,
    templateVersion: 'integer not null',
    submitterId: 'ctext not null',
    answers: 'ctext not null',
    state: 'ctext not null',
    currentStep: 'integer not null',
    waitingForId: 'ctext',
    history: 'ctext not null',
    submittedAt: 'bigint',
    updatedAt: 'bigint not null',
  });
  await createIndex(db, 'submissions', ['submitterId', 'updatedAt', 'id']);
  await createIndex(db, 'submissions', ['waitingForId', 'updatedAt', 'id']);
}
