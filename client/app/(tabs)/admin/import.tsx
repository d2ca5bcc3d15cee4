export { StaffImport as default } from '@/components/admin/StaffImport';
