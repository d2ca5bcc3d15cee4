export { MoreList as default } from '@/components/shell/MoreList';
