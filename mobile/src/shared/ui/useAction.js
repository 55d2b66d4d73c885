import { useRef, useState } from 'react';
import { errorMessage } from './errorMessage.js';
import { useToast } from './ToastProvider.js';

/** Returns `[run, running]`. While an async action runs, more taps are ignored; its failure is shown. */
export function useAction(action) {
  const toast = useToast();
  const [running, setRunning] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const locked = useRef(false);

  async function run() {
    if (locked.current) return;
    try {
      const result = action?.();
      if (!result?.then) return;
      locked.current = true;
      setRunning(true);
      await result;
    } catch (error) {
      toast(errorMessage(error), { tone: 'negative' });
    }
    locked.current = false;
    setRunning(false);
  }

  return [run, running];
}
