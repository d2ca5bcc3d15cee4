export { NewPostPage as default } from '@/components/hubs/NewPostPage';
