export { TaskPage as default } from '@/components/tasks/TaskPage';
