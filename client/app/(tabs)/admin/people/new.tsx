export { NewAccountForm as default } from '@/components/admin/NewAccountForm';
