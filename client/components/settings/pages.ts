export { SecurityPage } from '@/components/security/SecurityPage';
export { SettingsPage } from './SettingsPage';
export { SponsoredList } from '@/components/credentials/sponsoring';
export { SponsoredPage } from '@/components/credentials/sponsoring';
