export { FirstAdminForm as default } from '@/components/onboarding/FirstAdminForm';
