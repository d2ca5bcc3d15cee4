export { PersonPage as default } from '@/components/directory/PersonPage';
