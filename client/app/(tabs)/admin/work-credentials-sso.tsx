export { SingleSignOnPage as default } from '@/components/workCredentials/SingleSignOnPage';
