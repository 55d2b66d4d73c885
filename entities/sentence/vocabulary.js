import { keysOf, setOf } from './words.js';

export const DETERMINERS = setOf('the a an my our his her their some');

const PREPOSITIONS = setOf('at from to into onto in on with by using via for of off out');

/** Words that carry nothing once the fields are filled. */
export const FILLERS = new Set([
  ...DETERMINERS,
  ...PREPOSITIONS,
  ...setOf(`i we me us it just and was were is each cost costs total spent spend paid pay bought buy got
    received gave sent move moved transfer transferred withdrew withdraw deposited donated refund refunded
    put add took send receive donate lent loaned borrowed repaid back earned income withdrawal deposit payment w/`),
]);

export const ACCOUNT_DIRECTIONS = new Map([
  ...[...setOf('from of')].map((word) => [word, 'from']),
  ...[...setOf('to into onto towards')].map((word) => [word, 'to']),
  ...[...setOf('with w/ by using via on in through')].map((word) => [word, 'with']),
]);

/** What people call an account, and the types that it can mean, the likeliest first. */
export const ACCOUNT_TYPES = new Map(
  [
    ['cash', ['cash']],
    ['wallet purse', ['wallet', 'cash']],
    ['card credit credit_card cc', ['card']],
    ['bank bank_account bank_card bank_transfer checking current_account debit debit_card', ['bank']],
    ['savings savings_account', ['savings']],
    ['joint joint_account shared_account', ['joint']],
    ['loan loan_account', ['loan']],
  ].flatMap(([phrases, types]) => keysOf(phrases).map((key) => [key, types])),
);

export const ACCOUNT_NOUNS = setOf('account acct acc card');

/** Phrases that hold an account's word but are something to buy. */
export const NOT_ACCOUNTS = new Set(
  keysOf(`birthday_card gift_card christmas_card greeting_card sim_card memory_card travel_card bus_card
    bank_fee bank_charge food_bank power_bank new_wallet new_purse phone_credit cash_back visa_fee`),
);

export const MONTHS = setOf(
  'january february march april may june july august september october november december',
);

export const UNITS =
  setOf(`kg kgs kilo kilos g grams lb lbs oz l litre litres liter liters gal gallon gallons ml km
  miles pack packs pcs pieces people persons nights days weeks months years hours hrs min mins minutes percent`);

/** Words that a number names or counts, as in "bus 42". */
export const NUMBER_LABELS = setOf('no number room pump table route gate grade size invoice order ending');

export const NUMBER_WORDS = new Map([
  ...[
    ...setOf(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
      seventeen eighteen nineteen`),
  ].map((word, index) => [word, index + 1]),
  ...[...setOf('twenty thirty forty fifty sixty seventy eighty ninety')].map((word, index) => [
    word,
    20 + index * 10,
  ]),
]);

export const MULTIPLIERS = new Map([
  ['hundred', 100],
  ['k', 1000],
  ['grand', 1000],
  ['thousand', 1000],
  ['lakh', 100_000],
  ['lakhs', 100_000],
  ['million', 1_000_000],
  ['crore', 10_000_000],
]);

export const CENTS = setOf('cent cents c ¢ p pence');

/** Currency codes and signs that are everyday words too. They count only in a household that uses them. */
export const DOUBTFUL_SIGNS = setOf(
  'all bam bob cop cup dop gel kgs le mad mop pen php r ron rub sos sr top try ft',
);

/** What a sentence is about. These are matched against its folded words. */
export const CUES = {
  borrowed: /\b(borrow(ed)?|(lent|loaned) (me|us))\b/,
  lent: /\b(lent|lend|loaned)\b/,
  repayment: /\b(repa(id|y)|(paid|pay|pays) (\S+ ){0,3}back)\b/,
  loanVerb: /^(lent|loaned|borrowed|paid|repaid)$/,
  refund: /\b(refund(ed|s)?|returned(?! from| home)|money back|got .*back)\b/,
  income:
    /\b(receive[ds]?|recieved|earn(ed|t)?|sold|won|income|(got|get|was|been) paid|(paid|repaid|gave|sent) (me|us)|got \S*\d\S*( cash| dollars| euros| pounds| bucks| quid)?( from| for| in| into|$)|cashback|tax (refund|rebate))\b|^\+/,
  spending:
    /^((i|we) )?(just )?(paid|pay|spent|spend|bought|buy)\b(?! (in|me|us)\b|.* into\b)|\b(fees?|charges?)\b/,
  withdrawal:
    /\b(withdr[ae]wn?|withdrawal|atm|cash ?point|cash(ed)? out|(took|take|drew) (\S+ ){0,2}out|took \S*\d\S* from)\b/,
  moving: /\b(transfer(r?ed)?|move[d]?|xfer)\b/,
  payingIn: /\b(deposit(ed)?|top(ped)?[ -]?up|put|add(ed)?|paid in(to)?|loaded)\b/,
  saving: /^((i|we) )?(saved?|(set|put) (\S+ )?aside)\b/,
  giving:
    /\b(donat(e|ed|ions?)|tith(e|es|ed|ing)|zaka[th]|sadaqah?|offering|charity|(gave|\d to) (.* )?(church|mosque|temple|food ?bank))\b/,
  paying: /\b(paid|pay|repaid|repay|gave|give|sent|send|transfer(red)?)\b/,
  buying: /\b(bought|buy|ordered|got)\b/,
  payingOff: /\b(paid|pay|paying|repaid|repay|cleared|settled?)( off| down)?( the| my| our)?$/,
  bill: /^(bill|payment|repayment|statement|balance)$/,
};
