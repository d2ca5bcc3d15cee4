export { MembersPage as default } from '@/components/groups/MembersPage';
