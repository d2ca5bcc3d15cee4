import { Button, TextField, View } from '@/components/ui';
import { useDecideSubmission } from '@/hooks/forms/useDecideSubmission';

export function DecisionPanel({ id }: { id: string }) {
  const { field, decide } = useDecideSubmission(id);
  const shared = { className: 'flex-1', disabled: decide.isPending };
  return (
    <View className="gap-3 pt-2">
      <TextField multiline label="Comment" hint="Needed if you reject." {...field} />
      <View className="flex-row gap-2">
        <Button {...shared} variant="dangerOutline" label="Reject" onPress={() => decide.run('rejected')} />
        <Button {...shared} label="Approve" onPress={() => decide.run('approved')} />
      </View>
    </View>
  );
}
