export { ChatPage as default } from '@/components/chat/ChatPage';
