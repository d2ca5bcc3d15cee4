import type { Submission } from '@muster/contract';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface FormRow {
  id: string;
  ownerId: string;
  sortTitle: string;
  /** A JSON list, as the owner gave it. */
  sharedWith: string;
  version: number;
  active: Flag;
}

/** Never changed once written. `fields` and `steps` are JSON lists. */
interface FormVersionRow {
  formId: string;
  version: number;
  title: string;
  fields: string;
  steps: string;
}

export interface SubmissionRow {
  id: string;
  templateId: string;
  templateVersion: number;
  submitterId: string;
  /** A JSON object. */
  answers: string;
  /** A discarded draft stays as a marker, so that a late retry cannot bring it back. */
  state: Submission['state'] | 'discarded';
  currentStep: number;
  /** The approver whose turn it is, while the submission is pending. */
  waitingForId: string | null;
  /** A JSON list. */
  history: string;
  submittedAt: number | null;
  updatedAt: number;
}

type Design = Pick<FormVersionRow, 'title' | 'fields' | 'steps'>;
export type LoadedForm = FormRow & Design;
export type LoadedSubmission = SubmissionRow & Design;

declare module '../platform/database/store' {
  interface Tables {
    forms: FormRow;
    formVersions: FormVersionRow;
    /** Who sees each form, in the order of their list. */
    formAudiences: { audience: string; sortTitle: string; formId: string };
    submissions: SubmissionRow;
  }
}

export const migrations: Migrations = {
  async 'forms/1'(db) {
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
  },
};
