export { DirectoryPage as default } from '@/components/workCredentials/DirectoryPage';
