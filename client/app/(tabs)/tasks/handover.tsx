export { Handover as default } from '@/components/tasks/tracking/Handover';
