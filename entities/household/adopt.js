import { mapLinks } from '../records/links.js';
import { declarationOf } from '../records/types.js';

/** These are archived when they lose a category or member, since they would quietly count something else. */
const SCOPED_TYPES = ['budget', 'pledge'];

/**
 * A row as it is in the household that a person moves to, where they are the member `to` and all of it
 * is theirs. `idOf` gives the id that a record has there, or null for one that is not there.
 */
export function adopt({ type, record }, { from, to, idOf }) {
  let hasLostScope = false;
  const adopted = mapLinks(type, record, (id, { hideable }) => {
    const newId = id === from.id ? to.id : idOf(id);
    hasLostScope ||= newId === null && !hideable;
    return newId;
  });
  Object.assign(adopted, {
    id: idOf(record.id),
    householdId: to.householdId,
    createdBy: to.id,
    updatedBy: to.id,
  });
  if (declarationOf(type).owned) adopted.ownerMemberId = to.id;
  if (hasLostScope && SCOPED_TYPES.includes(type)) adopted.archived = true;
  if (type === 'entry') {
    const attachmentPath = record.attachmentPath?.replace(record.id, adopted.id) ?? null;
    Object.assign(adopted, { memberId: to.id, otherMemberId: null, attachmentPath });
  }
  return { type, record: adopted };
}
