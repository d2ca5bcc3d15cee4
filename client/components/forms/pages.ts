export { EditFormPage } from './FormBuilder';
export { FillPage } from './FillPage';
export { NewFormPage } from './FormBuilder';
export { SubmissionPage } from './SubmissionPage';
