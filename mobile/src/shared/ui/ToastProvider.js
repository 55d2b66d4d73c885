import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showSystemToast } from '../platform/toast';

const SHORT_MS = 3000;
const LONG_MS = 8000;

const ShowContext = createContext(null);
export const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const show = useCallback((message, { action, tone } = {}) => {
    // The system's toast has no button and cuts long text short, so it takes only plain news.
    const plain = !action && !tone;
    if (plain && showSystemToast) return showSystemToast(message);
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, action, tone, duration: plain ? SHORT_MS : LONG_MS, dismiss: () => setToast(null) });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toast.dismiss, toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={show}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowContext>
  );
}

/** Returns `toast(message, { action: { label, onPress }, tone })`. */
export const useToast = () => useContext(ShowContext);
