import { authRoutes, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, passwordLength } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { Button, PasswordField, Text, TextField, View, type Tone } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import { api } from '@/services/api';
import { countOf } from '@/utils/text';

type Props = Partial<ComponentProps<typeof TextField>>;
interface Owner {
  name: string;
  email: string;
}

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
export function AnyCodeField(props: Props) {
  const [isRecovery, setRecovery] = useState(false);
  const kind: Props = isRecovery
    ? { label: 'Recovery code', inputMode: 'text', hint: 'Each works once. If you have none left, ask an admin.' }
    : { hint: 'Six digits, from your authenticator app.' };
  return (
    <View>
      <CodeField {...kind} {...props} />
      <Button
        variant="ghost"
        label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'}
        className="-mr-4 self-end"
        onPress={() => setRecovery(!isRecovery)}
      />
    </View>
  );
}

export function CurrentPasswordField(props: Props) {
  return <PasswordField label="Password" autoComplete="current-password" {...props} />;
}

function useVerdict(typed: string, { name, email }: Owner): [Tone, string] {
  const password = useDebounced(typed, 300);
  const body = { password, name, email };
  const { data } = useQuery({
    queryKey: [authRoutes.ratePassword.path, body],
    queryFn: () => api(authRoutes.ratePassword, { body }),
    enabled: authRoutes.ratePassword.body.safeParse(body).success,
    gcTime: 0,
  });
  const length = passwordLength(typed);
  if (length === 0) return ['muted', `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`];
  if (length < MIN_PASSWORD_LENGTH)
    return ['muted', `${countOf(MIN_PASSWORD_LENGTH - length, 'more character')} to go.`];
  if (length > MAX_PASSWORD_LENGTH) return ['danger', `Use at most ${MAX_PASSWORD_LENGTH} characters.`];
  if (!data || password !== typed) return ['muted', 'Long enough.'];
  return data.problem ? ['danger', data.problem] : ['success', 'This is a good password.'];
}

export function NewPasswordField({ owner, ...props }: Props & { owner: Owner }) {
  const [tone, verdict] = useVerdict(props.value ?? '', owner);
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
