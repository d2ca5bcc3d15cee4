export { EditTask as default } from '@/components/tasks/TaskEditor';
