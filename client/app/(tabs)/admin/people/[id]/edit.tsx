export { EditAccountPage as default } from '@/components/admin/EditAccountPage';
