export { MembersPage as default } from '@/components/chat/MembersPage';
