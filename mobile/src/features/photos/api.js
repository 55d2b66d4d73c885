import { fromByteArray, toByteArray } from 'base64-js';

/** The `photo` of a Save, from a form's value: base64 to attach, null to remove, undefined to leave. */
export function photoChange(entryId, base64) {
  if (base64 === undefined) return undefined;
  return base64 ? { entryId, bytes: toByteArray(base64), mimeType: 'image/jpeg' } : { entryId };
}

export async function loadPhoto(store, entry) {
  const bytes = await store.photoOf(entry);
  return bytes && fromByteArray(bytes);
}
