export { Calendar as default } from '@/components/tasks/tracking/Calendar';
