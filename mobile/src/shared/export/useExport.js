import { useEffect, useRef, useState } from 'react';
import { locale } from '../format.js';
import { errorMessage } from '../ui/errorMessage.js';

const IDLE = { progress: null, error: null };

/**
 * `start(format)` exports what `getDocument(format, { onProgress, signal })` gives or resolves to.
 * `progress` runs from 0 to 1 meanwhile, and is null otherwise. Unmounting cancels.
 */
export function useExport(getDocument, onDone) {
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(format) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (progress) => setState({ progress, error: null });
    // Reading takes the first half of the bar, if it reports at all.
    let read = 0;
    const onRead = (share) => show((read = Math.min(share, 1) / 2));
    const onProgress = (share) => show(read + (1 - read) * share);
    show(0);
    try {
      // The writers and their libraries stay out of the app's start-up.
      const { exportDocument } = await import('./exportDocument.js');
      const document = await getDocument(format, { onProgress: onRead, signal });
      await exportDocument(document, format, { locale, onProgress, signal });
      setState(IDLE);
      if (!signal.aborted) onDone?.();
    } catch (error) {
      setState({ progress: null, error: errorMessage(error) });
    }
    running.current = null;
  }

  return { ...state, start };
}
