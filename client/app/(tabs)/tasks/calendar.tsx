export { Calendar as default } from '@/components/taskTracking/Calendar';
