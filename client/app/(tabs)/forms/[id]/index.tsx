export { FillPage as default } from '@/components/forms/FillPage';
