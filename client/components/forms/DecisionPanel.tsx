import { messagesByField, submissionRoutes, type ApprovalEvent } from '@muster/contract';
import { useState } from 'react';
import { Button, TextField, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { api } from '@/services/api';
import { storeSubmission } from '@/services/forms/live';

export function DecisionPanel({ id }: { id: string }) {
  const [comment, setComment] = useDraft(`decision:${id}`);
  const [error, setError] = useState<string>();
  const decide = useAction(async (decision: ApprovalEvent['decision']) => {
    const parsed = submissionRoutes.decide.body.safeParse({ decision, comment });
    if (!parsed.success) return setError(messagesByField(parsed.error).comment);
    const decided = await api(submissionRoutes.decide, { params: { id }, body: parsed.data });
    setComment('');
    storeSubmission(decided);
  });
  const shared = { className: 'flex-1', disabled: decide.isPending };
  return (
    <View className="gap-3 pt-2">
      <TextField
        multiline
        label="Comment"
        hint="Needed if you reject."
        error={error}
        value={comment}
        onChangeText={(text) => (setComment(text), setError(undefined))}
      />
      <View className="flex-row gap-2">
        <Button {...shared} variant="dangerOutline" label="Reject" onPress={() => decide.run('rejected')} />
        <Button {...shared} label="Approve" onPress={() => decide.run('approved')} />
      </View>
    </View>
  );
}
