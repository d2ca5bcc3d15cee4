export { TasksStart as default } from '@/components/taskTracking/TasksStart';
