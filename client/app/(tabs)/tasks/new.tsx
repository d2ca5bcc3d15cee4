export { NewTask as default } from '@/components/tasks/TaskEditor';
