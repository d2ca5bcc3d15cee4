import type { ReactNode } from 'react';

/** A browser's password manager looks for a form, to learn which fields belong together. */
export function AutofillGroup({ children }: { children: ReactNode }) {
  return (
    <form style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
