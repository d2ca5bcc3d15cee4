export { AccountList as default } from '@/components/admin/AccountList';
