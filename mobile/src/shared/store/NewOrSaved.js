import { Found } from '../ui/index.js';
import { useRecord } from './hooks.js';

/** For a form's screen: calls `children` with the record to edit, or with nothing when there is no `id`. */
export function NewOrSaved({ type, id, noun, children }) {
  const query = useRecord(type, id);
  if (!id) return children();
  return (
    <Found query={query} noun={noun}>
      {children}
    </Found>
  );
}
