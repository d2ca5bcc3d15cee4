export { SponsoredPage as default } from '@/components/credentials/sponsoring';
