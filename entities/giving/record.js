import { isOpen } from '../access/audiences.js';
import { mayPlan } from '../access/roles.js';
import { invalid } from '../errors.js';
import { declareRecord } from '../records/declare.js';
import * as f from '../records/fields.js';

export const givingDetails = f.optional(
  f.shape('Giving details', {
    recipient: f.optional(f.name('Recipient')),
    deductible: f.flag('Deductible'),
    receiptReceived: f.flag('Receipt received'),
    reference: f.optional(f.name('Reference')),
  }),
);

export const pledge = declareRecord({
  type: 'pledge',
  noun: 'pledge',
  owned: true,
  fields: {
    name: f.name('Name'),
    currency: f.fixed(f.currency()),
    visibility: f.choice('Visibility', ['shared', 'private']),
    start: f.day('Start'),
    end: f.day('End'),
    recipient: f.optional(f.name('Recipient')),
    categoryIds: f.list('Categories', f.link('Category', 'category')),
    amount: f.optional(f.amount('Amount')),
    percent: f.optional(f.positiveDecimal('Percentage', 100)),
    incomeCategoryIds: f.list('Income categories', f.link('Category', 'category')),
    archived: f.flag('Archived'),
  },

  seenBy: isOpen,
  mayCreate: mayPlan,

  check({ start, end, amount, percent }) {
    if (end < start) throw invalid('end', 'The end cannot be before the start.');
    if (!amount === !percent) throw invalid('amount', 'A pledge has either an amount or a percentage.');
  },
});
