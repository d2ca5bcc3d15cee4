export { NewHubPage as default } from '@/components/hubs/NewHubPage';
