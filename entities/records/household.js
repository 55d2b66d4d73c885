// These two change only through their own routes, and reach phones like any other record.
import { declareRecord } from './declare.js';

const readOnly = (type, viewFields) => declareRecord({ type, fields: {}, readOnly: true, viewFields });

export const household = readOnly('household', [
  'id',
  'name',
  'baseCurrency',
  'ownerId',
  'givingYearStart',
  'createdAt',
]);

export const member = readOnly('member', [
  'id',
  'householdId',
  'userId',
  'displayName',
  'role',
  'joinedAt',
  'leftAt',
]);
