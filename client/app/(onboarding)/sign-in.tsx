export { SignInFlow as default } from '@/components/onboarding/SignInFlow';
