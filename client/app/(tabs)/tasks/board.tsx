export { Board as default } from '@/components/tasks/tracking/Board';
