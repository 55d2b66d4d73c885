// Who gets a record. An audience is `(record, reader, find) => boolean`, where `find(id)` gives a
// linked record. Role never matters here: the household's owner sees no more than anyone else.

/** From the widest to the narrowest. */
export const VISIBILITIES = ['shared', 'balance', 'private'];

export const isNarrower = (visibility, than) => VISIBILITIES.indexOf(visibility) > VISIBILITIES.indexOf(than);

/** An account, budget, pledge or list is open to everyone when shared, and always to its owner. */
export const isOpen = (record, reader) =>
  record != null && (record.visibility === 'shared' || record.ownerMemberId === reader.id);

/** A reader who owns nothing, and so gets just what every member does. */
export const ANYONE = { id: null };

export const everyone = () => true;

export const onOpenAccount = (record, reader, find) => isOpen(find(record.accountId), reader);

/** Whoever is in `audience` for the record that `field` links to. */
export const through = (field, audience) => (record, reader, find) => {
  const parent = find(record[field]);
  return parent != null && audience(parent, reader, find);
};
