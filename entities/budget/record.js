import { isOpen, through } from '../access/audiences.js';
import { mayPlan } from '../access/roles.js';
import { isOwnAllocation } from '../entry/record.js';
import { invalid } from '../errors.js';
import { declareRecord } from '../records/declare.js';
import * as f from '../records/fields.js';

const limit = f.amount('Limit', { allowZero: true });
const categories = (label) => f.list(label, f.link('Category', 'category'));

export const budget = declareRecord({
  type: 'budget',
  noun: 'budget',
  owned: true,
  fields: {
    name: f.name('Name'),
    scope: f.choice('Scope', ['household', 'member', 'category']),
    scopeId: f.optional(f.link('The member or category', ({ scope }) => scope, { hideable: false })),
    period: f.choice('Period', ['week', 'month', 'year', 'custom']),
    start: f.day('Start'),
    end: f.optional(f.day('End')),
    repeats: f.flag('Repeats'),
    stopsAfter: f.optional(f.day('Stops after')),
    predecessorId: f.optional(f.link('The earlier budget', 'budget')),
    currency: f.fixed(f.currency()),
    limit,
    limitChanges: f.list('Limit changes', f.shape('Limit change', { from: f.day('From'), limit })),
    visibility: f.optional(f.choice('Visibility', ['shared', 'private']), 'shared'),
    categoryIds: categories('Categories'),
    exceptCategoryIds: categories('Left-out categories'),
    rollover: f.optional(f.choice('Rollover', ['none', 'surplus', 'both']), 'none'),
    archived: f.flag('Archived'),
  },

  seenBy: isOpen,
  mayCreate: mayPlan,

  check({ scope, scopeId, period, start, end, stopsAfter, archived }) {
    // A budget whose member or category stayed behind in another household is archived without it.
    if (scope !== 'household' && !scopeId && !archived)
      throw invalid('scopeId', `Choose the ${scope} that this budget covers.`);
    if (period === 'custom' && !end) throw invalid('end', 'A custom period needs an end.');
    if (end && end < start) throw invalid('end', 'The end cannot be before the start.');
    if (stopsAfter && stopsAfter < start) throw invalid('stopsAfter', 'It cannot stop before it starts.');
  },
});

export const budgetMove = declareRecord({
  type: 'budgetMove',
  noun: 'budget move',
  fields: {
    budgetId: f.link('Budget', 'budget'),
    amount: f.amount('Amount', { signed: true }),
    date: f.day('Date'),
    entryId: f.optional(f.link('Income', 'entry')),
    note: f.note('Note'),
  },
  currencyOf: (move, find) => find(move.budgetId).currency,
  livesIn: 'budgetId',
  goesWith: ['budgetId', 'entryId'],

  seenBy: through('budgetId', isOpen),
  mayCreate: (move, writer, find) =>
    mayPlan(find(move.budgetId), writer) || isOwnAllocation(move, writer, find),
});
