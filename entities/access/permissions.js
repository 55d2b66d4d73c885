// What a member may do with a record. The server enforces these; the app uses them to hide buttons.
import { declarationOf } from '../records/types.js';
import { isViewer } from './roles.js';

/** Viewers write nothing that anyone else can see: only what rests wholly on their only-me accounts. */
export function isWithinRole(type, record, writer, find) {
  if (!isViewer(writer)) return true;
  const accounts = declarationOf(type).accountsOf(record, find);
  const isOwnSecret = (account) => account?.visibility === 'private' && account.ownerMemberId === writer.id;
  return accounts.length > 0 && accounts.every(isOwnSecret);
}

const permission = (ruleOf) => (type, record, writer, find) => {
  const declaration = declarationOf(type);
  return (
    !declaration.readOnly &&
    isWithinRole(type, record, writer, find) &&
    ruleOf(declaration)(record, writer, find)
  );
};

export const mayCreate = permission((declaration) => declaration.mayCreate);

export const mayChange = permission((declaration) => declaration.mayChange);

export const mayDelete = permission((declaration) => declaration.mayDelete ?? declaration.mayChange);
