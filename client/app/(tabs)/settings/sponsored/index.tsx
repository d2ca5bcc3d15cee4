export { SponsoredList as default } from '@/components/credentials/sponsoring';
