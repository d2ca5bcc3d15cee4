import { chatRoutes, type EditBase, type Message } from '@muster/contract';
import { useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storedValuesIn } from '@/services/api/conflicts';
import { draftPrefix, storeMessageUpdate } from '@/services/chat/chatCache';
import { contentOf, type MentionDraft } from '@/services/chat/richText';
import { EMPTY_DRAFT, useMentionDraft } from './useMentionDraft';

/** An unfinished edit is kept on the device, and is there again when Edit is next chosen. */
export function useEditMessage({ id, conversationId, body, mentioned }: Message, onDone: () => void) {
  const [unfinished, keep] = useMentionDraft(`${draftPrefix(conversationId)}edit:${id}`);
  const [draft, setDraft] = useState(unfinished.text ? unfinished : { text: body, people: mentioned });

  const base = useRef<EditBase>({ body });

  function finish() {
    keep(EMPTY_DRAFT);
    onDone();
  }
  const save = useAction(async () => {
    const { body, mentions } = contentOf(draft);
    try {
      storeMessageUpdate(
        await api(chatRoutes.editMessage, { params: { id }, body: { body, mentions, base: base.current } }),
      );
    } catch (error) {
      base.current = { ...base.current, ...storedValuesIn(error) };
      throw error;
    }
    finish();
  });
  return { draft, setDraft: (next: MentionDraft) => (setDraft(next), keep(next)), save, finish };
}
