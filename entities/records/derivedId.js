import { v5 } from 'uuid';

// As bytes, because the library takes only some of the uuids that clients make.
const namespaceOf = (id) => Uint8Array.from(id.match(/[0-9a-f]{2}/gi), (pair) => parseInt(pair, 16));

/** An id that every phone works out alike, so that two of them make one record rather than two. */
export const derivedId = (parentId, name) => v5(name, namespaceOf(parentId));

/** By the uuid's version digit: all other ids are random. */
export const isDerivedId = (id) => id[14] === '5';
