export { SecurityPage } from '@/components/security/SecurityPage';
export { SettingsPage } from './SettingsPage';
export { SponsoredList } from '@/components/credentials/sponsoring';
export { SponsoredPage } from '@/components/credentials/sponsoring';
export { LedSitesPage } from '@/components/siteDevices/LedSitesPage';
export { SiteDevicesPage } from '@/components/siteDevices/SiteDevicesPage';
export { SiteHelpPage } from '@/components/siteDevices/SiteHelpPage';
