import { settingsPage } from '@/components/settings/lazyPage';

export default settingsPage('LedSitesPage');
