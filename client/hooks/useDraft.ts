import { useState } from 'react';
import { storedValue } from '@/services/storage/storedValue';

/** Text that survives leaving the screen and restarting. Key the component by `name`, so that drafts never cross. */
export function useDraft(name: string): [string, (text: string) => void] {
  const stored = storedValue<string>(`draft:${name}`);
  const [text, setText] = useState(() => stored.read() ?? '');
  function change(next: string) {
    setText(next);
    if (next) stored.write(next);
    else stored.remove();
  }
  return [text, change];
}
