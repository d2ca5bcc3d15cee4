export { HubPage as default } from '@/components/hubs/HubPage';
