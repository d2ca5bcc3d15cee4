import { useRef, useState } from 'react';

/** Collects digits, and calls `tryPin` at the last one. That resolves to what was wrong, if anything. */
export function usePinEntry(digits: number, tryPin: (pin: string) => Promise<string | undefined>) {
  // Two keys can come before the next render.
  const typed = useRef('');
  const [count, setCount] = useState(0);
  const [problem, setProblem] = useState<string>();

  function change(pin: string) {
    typed.current = pin;
    setCount(pin.length);
  }

  async function press(key: string) {
    if (typed.current.length === digits) return;
    setProblem(undefined);
    change(key === 'Backspace' ? typed.current.slice(0, -1) : typed.current + key);
    if (typed.current.length < digits) return;
    setProblem(await tryPin(typed.current));
    change('');
  }

  return { digits, count, problem, press: (key: string) => void press(key) };
}
export type PinEntry = ReturnType<typeof usePinEntry>;
