import { MIN_PASSWORD_LENGTH } from '@muster/contract';
import type { ComponentProps } from 'react';
import { PasswordField, TextField } from '@/components/ui';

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

export function NewPasswordField(props: Props) {
  return (
    <PasswordField
      label="New password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      {...props}
    />
  );
}
