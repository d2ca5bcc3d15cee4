import { siteDevicePage } from '@/components/siteDevices/lazyPage';

export default siteDevicePage('EnrolPage');
