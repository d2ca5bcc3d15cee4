import type { Submission } from '@muster/contract';
import type { Flag } from '../platform';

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
  /** A JSON object. */
  decimals: string;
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
