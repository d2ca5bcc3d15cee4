export { TaskPage as default } from '@/components/tasks/detail/TaskPage';
