import { onOpenAccount } from '../access/audiences.js';
import { mayAmendOnAccount } from '../access/roles.js';
import { REPEAT_STEPS } from '../dates/repeats.js';
import { invalid } from '../errors.js';
import { toBigMinor } from '../money/amounts.js';
import { declareRecord, total } from '../records/declare.js';
import * as f from '../records/fields.js';

const instalment = f.shape('Instalment', {
  amount: f.amount('Instalment'),
  repeat: f.choice('Repeat', Object.keys(REPEAT_STEPS)),
  firstDate: f.day('First instalment'),
});

export const loan = declareRecord({
  type: 'loan',
  noun: 'loan',
  fields: {
    direction: f.fixed(f.choice('Direction', ['lent', 'borrowed'])),
    counterparty: f.name('Person'),
    currency: f.fixed(f.currency()),
    accountId: f.link('Account', 'account'),
    dueDate: f.optional(f.day('Due date')),
    instalment: f.optional(instalment),
    notes: f.note('Notes'),
  },
  derived: {
    principal: total,
    repaid: total,
    status: f.optional(f.choice('Status', ['open', 'settled']), 'open'),
  },
  fromTotals: ({ principal, repaid, currency }) => ({
    status: toBigMinor(repaid, currency) >= toBigMinor(principal, currency) ? 'settled' : 'open',
  }),

  seenBy: onOpenAccount,
  mayChange: mayAmendOnAccount,

  async checkDeletion({ id }, ledger) {
    if ((await ledger.linkingTo([id])).some(({ deleted }) => !deleted)) {
      throw invalid(undefined, 'This loan still has entries. Delete them first.', 'loan_has_entries');
    }
  },
});
