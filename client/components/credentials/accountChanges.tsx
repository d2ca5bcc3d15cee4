import { IDENTITY_CHECKS, type Account, type IdentityCheck } from '@muster/contract';
import { SponsorField } from '@/components/directory/SponsorField';
import { Button, Card, FieldFrame, Icon, Notice, Sheet, Text, Touchable, View } from '@/components/ui';
import { useChangeSponsor } from '@/hooks/credentials/useChangeSponsor';
import { useEndDate } from '@/hooks/credentials/useEndDate';
import { useResetSecondFactor } from '@/hooks/credentials/useResetSecondFactor';
import { ExtensionForm } from './ExtensionForm';

interface SheetProps {
  account: Account;
  onClose(): void;
}

export function NewSponsorChoice({ account }: { account: Account }) {
  const choose = useChangeSponsor(account.id);
  return (
    <Card>
      <Text weight="medium" tone="danger">
        Their sponsor, {account.sponsor?.name}, has left.
      </Text>
      <SponsorField value={null} onChange={({ id }) => choose.run(id)} />
    </Card>
  );
}

export function EndDateSheet({ account, onClose }: SheetProps) {
  const { save, remove } = useEndDate(account.id, onClose);
  return (
    <Sheet title={`End date for ${account.name}`} onClose={onClose}>
      <ExtensionForm expiresAt={account.expiresAt} onExtend={save} />
      {!account.isExternal && (
        <Button variant="ghost" label="Remove the end date" loading={remove.isPending} onPress={remove.run} />
      )}
    </Sheet>
  );
}

export function ResetSecondFactorSheet({ account: { id, name }, onClose }: SheetProps) {
  const form = useResetSecondFactor(id, onClose);
  return (
    <Sheet title="Reset the second factor?" onClose={onClose}>
      <Text tone="muted">
        {name} is signed out everywhere, and their authenticator, passkeys and recovery codes stop working. Impostors
        ask for this, so a call or an e-mail is not enough. Your answer goes in the audit log.
      </Text>
      <FieldFrame label="How did you check who is asking?" error={form.errors.checked}>
        <View role="radiogroup" aria-label="How you checked">
          {(Object.keys(IDENTITY_CHECKS) as IdentityCheck[]).map((check) => {
            const isChosen = check === form.values.checked;
            return (
              <Touchable
                key={check}
                role="radio"
                aria-checked={isChosen}
                onPress={() => form.set({ checked: check })}
                className="min-h-11 flex-row items-center gap-3"
              >
                <Icon
                  name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={isChosen ? 'link' : 'muted'}
                />
                <Text className="flex-1">{IDENTITY_CHECKS[check]}</Text>
              </Touchable>
            );
          })}
        </View>
      </FieldFrame>
      <Notice text={form.problem} />
      <Button variant="danger" label="Reset" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}
