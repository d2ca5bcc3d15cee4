export { EditTask as default } from '@/components/tasks/editor/TaskEditor';
