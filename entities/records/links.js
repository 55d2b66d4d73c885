import { declarationOf } from './types.js';

/** The links in a record, as `{ id, type, hideable }`. Safe on input that has not been checked. */
export function linksOf(type, record) {
  const links = [];
  const collect = (id, about) => links.push({ id: id.toLowerCase(), ...about });
  for (const [key, kind] of declarationOf(type).linkFields) kind.mapLinks(record[key], collect);
  return links;
}

/** The ids that `record` links to and that someone might not get. Storage indexes these. */
export const hideableLinksOf = (type, record) => linksOf(type, record).filter((link) => link.hideable);

/** A copy of `record` with each linked id passed through `replace`, which returns null to drop it. */
export function mapLinks(type, record, replace) {
  const mapped = { ...record };
  for (const [key, kind] of declarationOf(type).linkFields) mapped[key] = kind.mapLinks(record[key], replace);
  return mapped;
}
