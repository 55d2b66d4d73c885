const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

// XML cannot hold these even as entities, and one of them makes a whole spreadsheet unreadable.
const UNWRITABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** Text that stays text inside HTML or XML. */
export const escapeMarkup = (text) =>
  String(text)
    .replace(UNWRITABLE, '')
    .replace(/[&<>"]/g, (character) => ENTITIES[character]);
