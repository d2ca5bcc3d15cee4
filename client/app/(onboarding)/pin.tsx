import { siteDevicePage } from '@/components/siteDevices/lazyPage';

export default siteDevicePage('SiteSignInPage');
