export { contentOf } from '@/services/chat/richText';
export { MentionComposer } from './MentionComposer';
export { RichText } from './RichText';
export { EMPTY_DRAFT, useMentionDraft } from '@/hooks/chat/useMentionDraft';
