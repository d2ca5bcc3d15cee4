export { TasksStart as default } from '@/components/tasks/list/TasksStart';
