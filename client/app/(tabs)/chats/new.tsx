export { NewChat as default } from '@/components/chat/NewChat';
