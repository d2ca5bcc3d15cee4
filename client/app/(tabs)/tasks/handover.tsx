export { Handover as default } from '@/components/taskTracking/Handover';
