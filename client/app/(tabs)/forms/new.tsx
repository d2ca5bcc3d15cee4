export { NewFormPage as default } from '@/components/forms/FormBuilder';
