import { securityRoutes, type Enrolment } from '@muster/contract';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { Button, Card, Notice, Sheet, Text, View } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWide } from '@/hooks/useWide';
import { saveText } from '@/services/files/transfer';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { CodeField } from './fields';
import { QrCode } from './QrCode';

export const codeSchema = securityRoutes.enrol.body.pick({ code: true });

export function CopyButton({ text, label = 'Copy', onCopied }: { text: string; label?: string; onCopied?(): void }) {
  const copy = () => setStringAsync(text).then(() => (toast.done('Copied'), onCopied?.()));
  return <Button variant="secondary" icon="content-copy" label={label} className="grow" onPress={copy} />;
}

interface EnrolmentProps {
  enrolment: Enrolment;
  onSubmit(proof: { code: string }): Promise<unknown>;
}

export function EnrolmentForm({ enrolment: { uri, secret }, onSubmit }: EnrolmentProps) {
  const wide = useWide();
  const form = useForm({ initial: { code: '' }, schema: codeSchema, onSubmit });
  const openApp = () => Linking.openURL(uri).catch(() => toast.problem('Install an authenticator app first.'));
  return (
    <>
      <Text tone="muted">
        Scan this with any authenticator app, such as Microsoft or Google Authenticator, or give it the key. Then enter
        the six digits that it shows.
      </Text>
      <QrCode text={uri} label="QR code for an authenticator app" />
      <Text testID="authenticator-key" selectable size="detail" weight="medium" className="text-center">
        {secret.replace(/.{4}(?!$)/g, '$& ')}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <CopyButton text={secret} label="Copy key" />
        {!wide && <Button variant="secondary" icon="open-in-new" label="Open app" className="grow" onPress={openApp} />}
      </View>
      <CodeField {...form.field('code')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Turn on" loading={form.isPending} onPress={form.submit} />
    </>
  );
}

const UNSAVED_CODES = {
  title: 'Leave without saving your recovery codes?',
  message: 'They cannot be shown again.',
  action: 'Leave',
};

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone(): void }) {
  useLeaveGuard(true, UNSAVED_CODES);
  const text = codes.join('\n');
  const save = () => saveText('muster-recovery-codes.txt', text).catch(toast.problem);
  return (
    <>
      <Text tone="muted">
        Each code signs you in once if you lose your passkey or authenticator. They are shown only now.
      </Text>
      <Card>
        <Text testID="recovery-codes" selectable className="text-center leading-7">
          {text}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <CopyButton text={text} />
        <Button variant="secondary" icon="download" label="Save as file" className="grow" onPress={save} />
      </View>
      <Button label="I have saved them" onPress={onDone} />
    </>
  );
}

export function RecoveryCodesSheet({ codes, onClose }: { codes: string[]; onClose(): void }) {
  return (
    <Sheet title="Save your recovery codes" onClose={async () => (await askToConfirm(UNSAVED_CODES)) && onClose()}>
      <RecoveryCodes codes={codes} onDone={onClose} />
    </Sheet>
  );
}
