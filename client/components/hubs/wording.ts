import type { Post } from '@muster/contract';

export const POST_TYPE_LABELS: Record<Post['type'], string> = {
  question: 'Question',
  survey: 'Survey',
  content: 'Content',
};
