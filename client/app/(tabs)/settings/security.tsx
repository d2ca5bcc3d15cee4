export { SecurityPage as default } from '@/components/security/SecurityPage';
