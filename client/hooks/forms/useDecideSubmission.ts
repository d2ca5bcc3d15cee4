import { submissionRoutes, messagesByField, type ApprovalEvent } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { api } from '@/services/api';
import { storeSubmission } from '@/services/forms/live';

/** Approving or rejecting, and the comment that goes with it. */
export function useDecideSubmission(id: string) {
  const [comment, setComment] = useDraft(`decision:${id}`);
  const [error, setError] = useState<string>();
  const decide = useAction(async (decision: ApprovalEvent['decision']) => {
    const parsed = submissionRoutes.decide.body.safeParse({ decision, comment });
    if (!parsed.success) return setError(messagesByField(parsed.error).comment);
    const decided = await api(submissionRoutes.decide, { params: { id }, body: parsed.data });
    setComment('');
    storeSubmission(decided);
  });
  const onChangeText = (text: string) => (setComment(text), setError(undefined));
  return { decide, field: { value: comment, error, onChangeText } };
}
