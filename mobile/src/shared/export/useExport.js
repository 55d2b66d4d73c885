import { useEffect, useRef, useState } from 'react';
import { locale } from '../format.js';
import { errorMessage } from '../ui/errorMessage.js';

const IDLE = { progress: null, error: null };

/**
 * `start(format)` exports what `getDocument(format)` gives or resolves to. `progress` runs from 0 to 1
 * meanwhile, and is null otherwise. Unmounting cancels.
 */
export function useExport(getDocument, onDone) {
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(format) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (progress) => setState({ progress, error: null });
    onProgress(0);
    try {
      // The writers and their libraries stay out of the app's start-up.
      const { exportDocument } = await import('./exportDocument.js');
      await exportDocument(await getDocument(format), format, { locale, onProgress, signal });
      setState(IDLE);
      if (!signal.aborted) onDone?.();
    } catch (error) {
      setState({ progress: null, error: errorMessage(error) });
    }
    running.current = null;
  }

  return { ...state, start };
}
