export { TrackingPage as default } from '@/components/tasks/tracking/TrackingPage';
