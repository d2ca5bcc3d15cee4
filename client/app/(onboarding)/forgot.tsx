export { ForgotPassword as default } from '@/components/onboarding/ForgotPassword';
