export { PostPage as default } from '@/components/hubs/PostPage';
