export { OverviewPage as default } from '@/components/admin/OverviewPage';
