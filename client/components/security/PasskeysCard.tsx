import type { Passkey } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Icon, IconButton, Loaded, Notice, Sheet, Text, TextField, View } from '@/components/ui';
import { useAddPasskey, usePasskeys, useRemovePasskey, useRenamePasskey } from '@/hooks/security/usePasskeys';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { RecoveryCodesSheet } from './enrolment';
import { PasskeyButton } from './PasskeyButton';

function RenameSheet({ passkey, onClose }: { passkey: Passkey; onClose(): void }) {
  const form = useRenamePasskey(passkey, onClose);
  return (
    <Sheet title="Rename passkey" onClose={onClose}>
      <TextField autoFocus label="Name" {...form.field('name')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { name, createdAt, lastUsedAt, formerDomain } = passkey;
  const [now, remove] = [useNow(), useRemovePasskey()];
  const [isRenaming, setRenaming] = useState(false);
  const use = lastUsedAt ? `Last used: ${formatMoment(lastUsedAt, now)}` : `Added: ${formatMoment(createdAt, now)}`;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="key" />
      <View className="flex-1 pl-2">
        <Text weight="medium">{name}</Text>
        <Text size="detail" tone={formerDomain ? 'danger' : 'muted'}>
          {formerDomain ? `No longer works, because Muster has moved from ${formerDomain}. Add a new one.` : use}
        </Text>
      </View>
      <IconButton name="edit" color="muted" label={`Rename ${name}`} onPress={() => setRenaming(true)} />
      <IconButton name="delete-outline" color="danger" label={`Remove ${name}`} onPress={() => remove.run(passkey)} />
      {isRenaming && <RenameSheet passkey={passkey} onClose={() => setRenaming(false)} />}
    </View>
  );
}

export function PasskeysCard({ signsInAlone }: { signsInAlone: boolean }) {
  const passkeys = usePasskeys();
  const [codes, setCodes] = useState<string[]>();
  const add = useAddPasskey(setCodes);
  return (
    <Card>
      <Text tone="muted">
        {signsInAlone
          ? 'Sign in with your face, fingerprint or screen lock. Once you have a passkey, your password alone no longer opens your account.'
          : 'Use your face, fingerprint or screen lock as the second step after your work sign-in.'}
      </Text>
      <Loaded query={passkeys}>
        {({ items }) => items.map((passkey) => <PasskeyRow key={passkey.id} passkey={passkey} />)}
      </Loaded>
      <PasskeyButton explains label="Add a passkey" variant="secondary" className="self-start" action={add} />
      {codes && <RecoveryCodesSheet codes={codes} onClose={() => setCodes(undefined)} />}
    </Card>
  );
}
