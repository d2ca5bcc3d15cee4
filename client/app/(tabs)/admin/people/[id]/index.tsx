export { AccountPage as default } from '@/components/admin/AccountPage';
