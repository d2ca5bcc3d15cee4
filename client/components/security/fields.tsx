import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@muster/contract';
import { useState, type ComponentProps } from 'react';
import { Button, PasswordField, Text, TextField, View } from '@/components/ui';
import { usePasswordVerdict, type PasswordOwner } from '@/hooks/security/usePasswordVerdict';

type Props = Partial<ComponentProps<typeof TextField>>;

export function EmailField(props: Props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export const SignInNameField = (props: Props) => <EmailField label="E-mail or username" inputMode="text" {...props} />;

export function CodeField(props: Props) {
  return (
    <TextField
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A recovery code has letters, so it needs another keypad. */
export function AnyCodeField({ hasApp, ...props }: Props & { hasApp: boolean }) {
  const [wantsRecovery, setRecovery] = useState(false);
  const isRecovery = wantsRecovery || !hasApp;
  const kind: Props = isRecovery
    ? { label: 'Recovery code', inputMode: 'text', hint: 'Each works once. If you have none left, ask an admin.' }
    : { hint: 'Six digits, from your authenticator app.' };
  return (
    <View>
      <CodeField {...kind} {...props} />
      {hasApp && (
        <Button
          variant="ghost"
          label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'}
          className="-mr-4 self-end"
          onPress={() => setRecovery(!isRecovery)}
        />
      )}
    </View>
  );
}

export function CurrentPasswordField(props: Props) {
  return <PasswordField label="Password" autoComplete="current-password" {...props} />;
}

export function NewPasswordField({ owner, ...props }: Props & { owner: PasswordOwner }) {
  const [tone, verdict] = usePasswordVerdict(props.value ?? '', owner);
  return (
    <View className="gap-1">
      <PasswordField
        label="New password"
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
        {...props}
      />
      {!props.error && (
        <Text aria-live="polite" size="detail" tone={tone}>
          {verdict}
        </Text>
      )}
    </View>
  );
}
