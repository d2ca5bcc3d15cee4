export { ServerChoice as default } from '@/components/onboarding/ServerChoice';
