import {
  accountAdminRoutes as routes,
  IDENTITY_CHECKS,
  type Account,
  type IdentityCheck,
  type RouteInput,
} from '@muster/contract';
import { Button, Card, FieldFrame, Icon, Notice, Sheet, Text, Touchable, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';
import { ExtensionForm } from './ExtensionForm';
import { SponsorField } from './SponsorField';

interface SheetProps {
  account: Account;
  onClose(): void;
}

const update = ({ id }: Account, body: RouteInput<typeof routes.update>['body']) =>
  api(routes.update, { params: { id }, body }).then(refetchPeople);

export function NewSponsorChoice({ account }: { account: Account }) {
  const choose = useAction((sponsorId: string) =>
    update(account, { sponsorId }).then(() => toast.done('Sponsor changed')),
  );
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
  const remove = useAction(() => update(account, { expiresAt: null }).then(onClose));
  return (
    <Sheet title={`End date for ${account.name}`} onClose={onClose}>
      <ExtensionForm expiresAt={account.expiresAt} onExtend={(body) => update(account, body).then(onClose)} />
      {!account.isExternal && (
        <Button variant="ghost" label="Remove the end date" loading={remove.isPending} onPress={remove.run} />
      )}
    </Sheet>
  );
}

export function ResetSecondFactorSheet({ account: { id, name }, onClose }: SheetProps) {
  const form = useForm({
    initial: { checked: null as IdentityCheck | null },
    schema: routes.resetSecondFactor.query,
    async onSubmit(query) {
      await api(routes.resetSecondFactor, { params: { id }, query });
      toast.done('Second factor reset');
      onClose();
      refetchPeople();
    },
  });
  return (
    <Sheet title="Reset the second factor?" onClose={onClose}>
      <Text tone="muted">
        {name} is signed out everywhere, and their authenticator and recovery codes stop working. Impostors ask for
        this, so a call or an e-mail is not enough. Your answer goes in the audit log.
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
