export { EditFormPage as default } from '@/components/forms/FormBuilder';
