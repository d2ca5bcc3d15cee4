export { SubmissionPage as default } from '@/components/forms/SubmissionPage';
