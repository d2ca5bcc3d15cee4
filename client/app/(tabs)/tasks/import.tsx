export { TaskImport as default } from '@/components/taskTracking/TaskImport';
