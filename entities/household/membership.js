import { isManager } from '../access/roles.js';
import { forbidden, RuleError } from '../errors.js';

export function checkIsManager(member, action) {
  if (!isManager(member)) throw forbidden(`Only the owner or an admin can ${action}.`);
}

export function checkIsOwner(member, action) {
  if (member.role !== 'owner') throw forbidden(`Only the owner can ${action}.`);
}

export function checkMayGrant(role) {
  if (role === 'owner') throw forbidden('A household has one owner, who can transfer the ownership.');
}

export function checkIsNotOwner(member) {
  if (member.role === 'owner') throw forbidden('The owner cannot be removed or given another role.');
}

export function checkMayLeave(member) {
  if (member.role === 'owner') {
    throw new RuleError(409, 'owner_must_hand_over', 'Transfer the ownership or delete the household first.');
  }
}
