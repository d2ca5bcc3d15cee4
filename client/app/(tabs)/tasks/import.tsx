export { TaskImport as default } from '@/components/tasks/TaskImport';
