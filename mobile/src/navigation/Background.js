import { useNotSavedToast } from '../features/sync/hooks.js';

/** Work that goes on behind every screen of a household. */
export function Background() {
  useNotSavedToast();
  return null;
}
