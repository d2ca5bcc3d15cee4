import { useEffect, useState } from 'react';
import { watchPerson } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { storedSiteSignIn } from '@/stores/siteDevice';

/**
 * State that, on a site device, is also a draft of this name, so that a change of person does not lose it. The draft
 * ends when its own person leaves the screen.
 */
export function useKeptAtSwitch<Value>(name: string | undefined, initial: Value) {
  const [stored] = useState(() => (name && storedSiteSignIn.read() ? storedValue<Value>(`draft:${name}`) : undefined));
  const [isSamePerson] = useState(watchPerson);
  const [value, setValue] = useState(() => stored?.read() ?? initial);
  useEffect(() => {
    if (value === initial || !isSamePerson()) return;
    stored?.write(value);
    return () => void (isSamePerson() && stored?.remove());
  }, [stored, value, initial, isSamePerson]);
  return [value, setValue] as const;
}
