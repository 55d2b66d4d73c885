import { everyone } from '../access/audiences.js';

export const STAMPS = ['id', 'householdId', 'createdBy', 'updatedBy', 'updatedAt'];

/**
 * Declares a record type. Validation, permissions, views, storage and sync are all driven from it;
 * docs/architecture.md explains each key.
 */
export function declareRecord(declaration) {
  const { fields, derived = {}, seenBy, mayCreate = seenBy ?? everyone } = declaration;
  const fieldList = Object.entries(fields);
  const derivedList = Object.entries(derived);
  const viewFields = declaration.viewFields ?? [
    ...STAMPS,
    ...(declaration.owned ? ['ownerMemberId'] : []),
    ...Object.keys({ ...fields, ...derived }),
  ];
  return {
    seenBy: everyone,
    mayCreate,
    mayChange: mayCreate,
    currencyOf: (record) => record.currency,
    accountsOf: (record, find) => (record.accountId ? [find(record.accountId)] : []),
    addsTo: () => [],
    goesWith: [],
    livesIn: null,
    ...declaration,
    viewFields,
    // Records and views start as a copy of this. Grown key by key, each would turn into a slow hash table.
    blank: Object.fromEntries(viewFields.map((field) => [field, null])),
    fieldList,
    derivedList,
    linkFields: [...fieldList, ...derivedList].filter(([, kind]) => kind.mapLinks),
    hideableFields: fieldList.filter(([, kind]) => kind.hideable),
  };
}

/** A derived field: the sum of what other records declare in `addsTo`. */
export const total = { isTotal: true, about: { is: 'decimal' } };

export const currencyOfAccount = (record, find) => find(record.accountId)?.currency;
