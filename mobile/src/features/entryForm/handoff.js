import { useNavigation } from '@react-navigation/native';
import { newId } from '../../shared/store/changes.js';

// Kept out of the route's params, which on the web end up in the address bar and its history.
let latest = null;

/** Opens the form at `route` with anything that its screen then reads with `handoffFor`, and any route `params`. */
export function useHandoff(route) {
  const navigation = useNavigation();
  return ({ replace, params, ...handoff }) => {
    latest = { ...handoff, key: newId() };
    navigation[replace ? 'replace' : 'push'](route, { ...params, handoff: latest.key });
  };
}

/**
 * Opens a new entry form, filled in. Nothing is saved until the person taps Save.
 *
 * - `entry`: any fields of an entry, and `categoryId` for a single category
 * - `photo`: base64 of a JPEG to attach
 * - `title`: in place of "New entry"
 * - `prepare(entry)`: gives `{ changes, mayLose }` to save in place of just the entry; it may be async
 * - `notice(entry)`: gives more to show under who will see the entry
 * - `replace`: takes the place of the current screen
 */
export const useOpenEntryForm = () => useHandoff('NewEntry');

export const handoffFor = (key) => (key && latest?.key === key ? latest : undefined);
