export { TrackingPage as default } from '@/components/taskTracking/TrackingPage';
