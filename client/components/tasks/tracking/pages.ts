export { Board } from './Board';
export { Calendar } from './Calendar';
export { Handover } from './Handover';
export { TaskImport } from '@/components/tasks/TaskImport';
export { TrackingPage } from './TrackingPage';
