export { Board as default } from '@/components/taskTracking/Board';
