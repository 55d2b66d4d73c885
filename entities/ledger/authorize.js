import { isWithinRole, mayChange, mayCreate, mayDelete } from '../access/permissions.js';
import { isEntitled } from '../access/view.js';
import { forbidden } from '../errors.js';

function isPermitted({ type }, { stored, next }, writer, find) {
  if (!next) return mayDelete(type, stored, writer, find);
  return mayCreate(type, next, writer, find) && (!stored || mayChange(type, stored, writer, find));
}

async function leavesAuthorsSight({ type }, { stored, next }, writer, ledger) {
  const author = { id: stored.createdBy };
  if (author.id === writer.id || next.visibility) return false;
  const isSeen = (record) => isEntitled({ type, record }, author, ledger);
  if (!isSeen(stored) || isSeen(next)) return false;
  await ledger.load([author.id]);
  return !ledger.find(author.id)?.leftAt;
}

/** Throws unless the writer may go from `stored` (none to create) to `next` (none to delete). */
export async function authorize(declaration, step, writer, ledger) {
  const { type, noun, mayAlso } = declaration;
  const { stored, next } = step;

  if (![stored, next].every((record) => !record || isWithinRole(type, record, writer, ledger.find))) {
    throw forbidden('Viewers can record only on their own only-me accounts.');
  }
  if (!isPermitted(declaration, step, writer, ledger.find) && !(await mayAlso?.(step, writer, ledger))) {
    const verb = next ? (stored ? 'change' : 'add') : 'delete';
    throw forbidden(`You are not allowed to ${verb} this ${noun}.`);
  }
  if (!stored || !next) return;
  if (next.visibility !== stored.visibility && stored.ownerMemberId !== writer.id) {
    throw forbidden(`Only its owner can change who sees this ${noun}.`);
  }
  if (await leavesAuthorsSight(declaration, step, writer, ledger)) {
    throw forbidden(`Only the person who recorded this ${noun} can move it out of their sight.`);
  }
}
