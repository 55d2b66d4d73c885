import { LIMITS, parseAmount } from '@household-budget/entities';
import { accountsToRecordOn, accountsToSendTo } from '../../accounts/choices.js';
import { offeredCategories } from '../../categories/labels.js';
import { checkedDay, DAY, named, text } from './view.js';

const KINDS = ['expense', 'income', 'transfer'];

const words = (value, longest) => (typeof value === 'string' && value.trim().slice(0, longest)) || null;

function moneyOf({ directory }, input, account) {
  const currency =
    words(input.currency)?.toUpperCase() ?? account?.currency ?? directory.household.baseCurrency;
  const candidates = account ? [account] : accountsToRecordOn(directory);
  if (!candidates.some((candidate) => candidate.currency === currency)) {
    throw new Error(`That is not an account in ${currency}. Ask for the amount in the account's currency.`);
  }
  const { amount, error } = parseAmount(String(input.amount ?? ''), { currency, locale: 'en' });
  if (error || !(Number(amount) > 0))
    throw new Error(`The amount must be a number above zero that ${currency} can hold.`);
  return { amount, currency };
}

function detailsOf({ directory, isSent }, input, account) {
  if (input.kind !== 'transfer') {
    const category = named('category', offeredCategories(directory, input.kind), input.category);
    return { categoryId: category?.id, shop: words(input.shop, LIMITS.nameLength) };
  }
  const targets = accountsToSendTo(directory).filter((target) => isSent(target) && target !== account);
  return { toAccountId: named('account', targets, input.toAccount)?.id };
}

export const proposeEntry = {
  name: 'propose_entry',
  description:
    'Shows the person a card that opens a filled form. It saves nothing. Leave out what they did not say.',
  input: {
    kind: { type: 'string', enum: KINDS },
    amount: text('A plain decimal, such as 12.50'),
    currency: text('An ISO 4217 code'),
    account: text('The account name; for a transfer, the one that the money leaves'),
    toAccount: text('For a transfer, the name of the account that it goes to'),
    category: text('A category name'),
    date: DAY,
    shop: text('The shop or payer'),
    notes: text('Anything else that was said'),
  },
  required: ['kind', 'amount'],
  run(view, input, proposals) {
    if (!KINDS.includes(input.kind)) throw new Error(`The kind must be one of ${KINDS.join(', ')}.`);
    const account = named('account', accountsToRecordOn(view.directory).filter(view.isSent), input.account);
    proposals.push({
      kind: input.kind,
      accountId: account?.id,
      ...moneyOf(view, input, account),
      ...detailsOf(view, input, account),
      date: checkedDay(input.date) ?? view.today,
      notes: words(input.notes, LIMITS.noteLength),
    });
    return 'The card is shown. Nothing is saved until the person opens the form and taps Save.';
  },
};
