import { invalid } from '../errors.js';
import { fromMinor, toBigMinor } from '../money/amounts.js';
import { isLoanEntry, LOAN_KINDS } from './movements.js';

const ONLY_FOR = [
  ['splits', ['expense', 'income'], 'Only expenses and income have categories.'],
  ['isCorrection', ['expense', 'income'], 'Only an expense or income can correct a balance.'],
  ['isRefund', ['expense'], 'Only an expense can be a refund.'],
  ['isGiving', ['expense'], 'Only an expense can be giving.'],
  ['toAccountId', ['transfer'], 'Only a transfer goes to another account.'],
  ['loanId', LOAN_KINDS, 'Only lending, borrowing and repayments belong to a loan.'],
  ['direction', LOAN_KINDS, 'Only lending, borrowing and repayments have a direction.'],
  ['forgiven', ['repayment'], 'Only a repayment can be forgiven.'],
];

/** For each kind of loan, the kinds of entry that it takes and which way their money goes. */
export const LOAN_FLOWS = {
  lent: { loanOut: 'out', repayment: 'in' },
  borrowed: { loanIn: 'in', repayment: 'out' },
};

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

/** The currency of a transfer's target or of a loan entry's loan. */
export const otherCurrencyOf = (entry, find) =>
  (find(entry.toAccountId) ?? find(entry.loanId) ?? entry).currency;

function checkSplits({ splits, amount, currency }) {
  const parts = splits.reduce((total, split) => total + toBigMinor(split.amount, currency), 0n);
  if (splits.length > 0 && parts !== toBigMinor(amount, currency)) {
    throw invalid(
      'splits',
      `The splits add up to ${fromMinor(parts, currency)}, but the amount is ${amount}.`,
    );
  }
}

function checkTransfer({ accountId, toAccountId }) {
  if (!toAccountId) throw invalid('toAccountId', 'A transfer needs an account to go to.');
  if (toAccountId === accountId) throw invalid('toAccountId', 'A transfer needs two different accounts.');
}

function checkLoanEntry(entry, loan) {
  if (!loan) throw invalid('loanId', 'Loan is required.');
  const direction = LOAN_FLOWS[loan.direction][entry.kind];
  if (!direction) throw invalid('kind', `Money that was ${loan.direction} takes no ${entry.kind} entry.`);
  if (entry.direction !== direction) {
    throw invalid(
      'direction',
      `On money that was ${loan.direction}, this entry's direction is "${direction}".`,
    );
  }
  if (entry.forgiven && !entry.noCash)
    throw invalid('forgiven', 'Forgiving moves no money, so it needs noCash.');
}

function checkConversion(entry, otherCurrency) {
  if (otherCurrency === entry.currency) {
    if (entry.toAmount && entry.toAmount !== entry.amount) {
      throw invalid('toAmount', 'Within one currency, the amount received is the amount.');
    }
    return;
  }
  const change = `${entry.currency} to ${otherCurrency}`;
  if (!entry.rate) throw invalid('rate', `A rate is required to go from ${change}.`);
  if (!entry.toAmount) throw invalid('toAmount', `The amount in ${otherCurrency} is required.`);
  if (!entry.rateSource) throw invalid('rateSource', `The source of the rate from ${change} is required.`);
}

export function checkEntry(entry, find) {
  const { currency } = find(entry.accountId);
  if (entry.currency !== currency) throw invalid('currency', `This account is in ${currency}.`);
  for (const [field, kinds, message] of ONLY_FOR) {
    if (isSet(entry[field]) && !kinds.includes(entry.kind)) throw invalid(field, message);
  }
  if (entry.noCash && !isLoanEntry(entry) && !entry.isGiving) {
    throw invalid('noCash', 'Only a loan entry or a gift can leave the balance as it is.');
  }
  checkSplits(entry);
  if (entry.kind === 'transfer') checkTransfer(entry);
  if (isLoanEntry(entry)) checkLoanEntry(entry, find(entry.loanId));
  checkConversion(entry, otherCurrencyOf(entry, find));
}
