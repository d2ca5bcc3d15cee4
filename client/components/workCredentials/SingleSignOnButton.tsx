import type { SignInAnswer } from '@muster/contract';

export function SingleSignOnButton(_props: { onAnswer(answer: SignInAnswer): Promise<void> }) {
  return null;
}
