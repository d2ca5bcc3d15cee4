import { adminPage } from '@/components/admin/adminPage';

export default adminPage('ApiTokensPage');
