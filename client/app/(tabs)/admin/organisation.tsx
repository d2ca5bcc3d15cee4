export { OrganisationPage as default } from '@/components/admin/OrganisationPage';
