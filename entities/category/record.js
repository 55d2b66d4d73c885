import { everyone } from '../access/audiences.js';
import { isManager } from '../access/roles.js';
import { invalid } from '../errors.js';
import { declareRecord } from '../records/declare.js';
import { choice, flag, link, name, optional } from '../records/fields.js';

export const category = declareRecord({
  type: 'category',
  noun: 'category',
  // A refusal to delete one would reveal that a hidden entry uses it.
  archivedOnly: true,
  fields: {
    name: name('Name'),
    parentId: optional(link('Parent category', 'category')),
    kind: optional(choice('Kind', ['expense', 'income']), 'expense'),
    isGiving: flag('Giving'),
    icon: optional(name('Icon')),
    archived: flag('Archived'),
  },

  mayCreate: everyone,
  mayChange: (record, writer) => isManager(writer) || record.createdBy === writer.id,

  async checkAgainst({ id, parentId }, _stored, ledger) {
    if (!parentId) return;
    const isParent = (await ledger.ofType('category')).some(({ record }) => record.parentId === id);
    if (parentId === id || isParent || ledger.find(parentId).parentId) {
      throw invalid('parentId', 'Categories nest only one level deep.');
    }
  },
});
