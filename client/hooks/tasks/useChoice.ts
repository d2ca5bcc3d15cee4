import { useState } from 'react';

interface Choice<Value extends string = string> {
  title: string;
  message?: string;
  options: Record<Value, string>;
}

/** Asks a question with several answers. The caller draws `open`. Closing it answers undefined. */
export function useChoice() {
  const [open, setOpen] = useState<Choice & { answer(value?: string): void }>();
  const ask = <Value extends string>(choice: Choice<Value>) =>
    new Promise<Value | undefined>((resolve) =>
      setOpen({ ...choice, answer: (value) => (setOpen(undefined), resolve(value as Value)) }),
    );
  return { open, ask };
}
