export { PolicyPage as default } from '@/components/security/PolicyPage';
