export { v4 as newId } from 'uuid';

/** The change that stores a whole record, new or edited. */
export const put = (type, record) => ({ type, record });

export const remove = (type, { id }) => ({ type, record: { id, deleted: true } });

/**
 * Saves an account, budget, pledge or list. A change of its visibility goes straight to the server,
 * and shows once that agrees. `saved` is the record as this phone has it.
 */
export function saveWithVisibility(store, type, record, saved) {
  const change = put(type, record);
  if (!saved || saved.visibility === record.visibility) return store.save([change], { label: record.name });
  return store.saveOnline([{ ...change, visibilityWas: saved.visibility }]);
}
