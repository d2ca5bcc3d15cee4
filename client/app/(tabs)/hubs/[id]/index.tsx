import { hubsPage } from '@/components/hubs/lazyPage';

export default hubsPage('HubPage');
