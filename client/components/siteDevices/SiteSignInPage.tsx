import { isBadge, MINUTE } from '@muster/contract';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Loaded, Notice, Sheet, Text, TextField, Touchable, View } from '@/components/ui';
import { useIdentify, type PinPrompt } from '@/hooks/siteDevices/useIdentify';
import { usePinSignIn } from '@/hooks/siteDevices/usePinSignIn';
import { useThisDevice } from '@/hooks/siteDevices/useThisDevice';
import { useLazyModule } from '@/hooks/useLazyModule';
import { DevicePage } from './DevicePage';
import { FirstPinStep } from './FirstPinStep';
import { PinPad } from './PinPad';
import { useGivesUp } from '@/hooks/useGivesUp';

type Step = 'username' | 'camera' | 'slip' | PinPrompt;

interface StepProps {
  identify: ReturnType<typeof useIdentify>;
  footer: ReactNode;
  goTo(step: Step): void;
}

function UsernameStep({ identify, footer, goTo }: StepProps) {
  const [text, setText] = useState('');
  // A scanner types a badge in here. Not every one presses Enter afterwards, and one that does finds the field empty.
  function change(typed: string) {
    setText(isBadge(typed) ? '' : typed);
    if (isBadge(typed)) identify.run(typed);
  }
  const submit = () => identify.isPending || identify.run(text);
  useGivesUp(MINUTE, text, () => setText(''));
  return (
    <DevicePage title="Who is working?" subtitle="Scan your badge, or type your username." footer={footer}>
      <TextField
        autoFocus
        label="Username"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        error={identify.problem}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      <Button label="Next" loading={identify.isPending} onPress={submit} />
      <Button variant="ghost" label="First time? Use your slip" onPress={() => goTo('slip')} />
    </DevicePage>
  );
}

function CameraStep({ identify, footer, goTo }: StepProps) {
  const [lastSeen, setLastSeen] = useState<string>();
  const scanner = useLazyModule('badgeScanner', () => import('./BadgeScanner'));
  useGivesUp(MINUTE, lastSeen, () => goTo('username'));
  // The camera reports a code again and again for as long as it is in view.
  useGivesUp(MINUTE / 20, lastSeen, () => setLastSeen(undefined));
  function onScan(text: string) {
    if (text === lastSeen) return;
    setLastSeen(text);
    if (isBadge(text)) identify.run(text);
  }
  return (
    <DevicePage title="Scan your badge" subtitle="Hold it up to the camera." footer={footer}>
      <Loaded query={scanner}>{({ BadgeScanner }) => <BadgeScanner onScan={onScan} />}</Loaded>
      <Notice text={lastSeen && !isBadge(lastSeen) ? 'That is not a Muster badge.' : identify.problem} />
    </DevicePage>
  );
}

function ForgottenPinSheet({ username = '', onClose }: { username?: string; onClose(): void }) {
  return (
    <Sheet title="Forgot your PIN?" onClose={onClose}>
      <Text>If you have a password, sign in with it and choose a new PIN under Settings → Security.</Text>
      <Text>Otherwise ask your site lead or the helpdesk for a new slip.</Text>
      <Button
        label="Ask for help"
        onPress={() => (onClose(), router.push(`/forgot#${new URLSearchParams({ email: username })}`))}
      />
    </Sheet>
  );
}

function PinStep({ prompt, footer, goTo }: StepProps & { prompt: PinPrompt }) {
  const entry = usePinSignIn(prompt);
  const [hasForgotten, setForgotten] = useState(false);
  const { username } = prompt.claim;
  useGivesUp(MINUTE, entry.count, () => goTo('username'));
  const who = (
    <View className="flex-row items-center">
      <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
        {username ?? 'Badge scanned'} ·
      </Text>
      <Touchable onPress={() => goTo('username')} className="min-h-11 justify-center px-1">
        <Text size="detail" weight="medium" tone="link">
          Not you?
        </Text>
      </Touchable>
    </View>
  );
  return (
    <DevicePage title="Enter your PIN" subtitle={who} footer={footer}>
      <PinPad {...entry} />
      <Button variant="ghost" label="Forgot your PIN?" onPress={() => setForgotten(true)} />
      {hasForgotten && <ForgottenPinSheet username={username} onClose={() => setForgotten(false)} />}
    </DevicePage>
  );
}

export function SiteSignInPage() {
  const device = useThisDevice();
  const [step, goTo] = useState<Step>('username');
  const identify = useIdentify(goTo);
  if (!device) return <Redirect href="/sign-in" />;
  if (step === 'slip') return <FirstPinStep onCancel={() => goTo('username')} />;

  const choice = { variant: 'secondary', className: 'grow' } as const;
  const footer = (
    <>
      {step === 'camera' ? (
        <Button {...choice} label="Type username" onPress={() => goTo('username')} />
      ) : (
        <Button {...choice} icon="qr-code-scanner" label="Scan a badge" onPress={() => goTo('camera')} />
      )}
      <Button {...choice} label="Use a password" onPress={() => router.replace('/sign-in')} />
    </>
  );
  const props = { identify, footer, goTo };
  if (step === 'username') return <UsernameStep {...props} />;
  return step === 'camera' ? <CameraStep {...props} /> : <PinStep {...props} prompt={step} />;
}
