export { PasswordFromLink as default } from '@/components/onboarding/PasswordFromLink';
