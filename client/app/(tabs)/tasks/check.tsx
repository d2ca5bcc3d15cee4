export { ToCheckPage as default } from '@/components/tasks/detail/ToCheckPage';
