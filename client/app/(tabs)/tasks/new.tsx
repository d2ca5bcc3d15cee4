export { NewTask as default } from '@/components/tasks/editor/TaskEditor';
