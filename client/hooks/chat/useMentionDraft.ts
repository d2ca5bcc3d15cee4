import { useDraft } from '@/hooks/useDraft';
import type { MentionDraft } from '@/services/chat/richText';

export const EMPTY_DRAFT: MentionDraft = { text: '', people: [] };

/** As `useDraft`, keeping who was mentioned too. Key the component by `name`. */
export function useMentionDraft(name: string): [MentionDraft, (draft: MentionDraft) => void] {
  const [stored, store] = useDraft(name);
  return [stored ? JSON.parse(stored) : EMPTY_DRAFT, (draft) => store(draft.text && JSON.stringify(draft))];
}
