export { OwnProfile as default } from '@/components/directory/OwnProfile';
