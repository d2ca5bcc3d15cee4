import { trackingPage } from '@/components/tasks/tracking/lazyPage';

export default trackingPage('TrackingPage');
