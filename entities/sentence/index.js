import { readAccounts } from './accounts.js';
import { amountOf, currencyOf, readFigure } from './amount.js';
import { findCategory, givingCategory, isCategoryWord, kindOfCategory, namesIncome } from './category.js';
import { readDate } from './date.js';
import { readLoan, readMember } from './people.js';
import { readBareShop, readShop } from './shop.js';
import { readTransfer } from './transfer.js';
import { CUES, FILLERS } from './vocabulary.js';
import { claim, keyOf, phraseKey, phrasesOf, textOf, wordsOf } from './words.js';

const MAX_LENGTH = 500;

function householdOf({ accounts = [], categories = [], shops = [], members = [], currency }) {
  const [open, offered] = [accounts, categories].map((records) =>
    records.filter(({ archived }) => !archived),
  );
  return {
    allAccounts: accounts,
    accounts: open,
    categories: offered,
    shops,
    members,
    currencies: [currency, ...open.map((account) => account.currency)],
    isCategoryWord: (key, options) => isCategoryWord(key, offered, options),
  };
}

/** Runs `read` while names such as "Car 2" or "Sunday school" are kept from being taken for amounts or dates. */
function withNamesSetAside(sentence, records, read) {
  const names = new Set(records.map(({ name }) => phraseKey(name)).filter((key) => /\D\d|\d\D| /.test(key)));
  const words = phrasesOf(sentence).flatMap((phrase) => (names.has(keyOf(phrase.words)) ? phrase.words : []));
  claim(words, 'name');
  const result = read();
  claim(words, null);
  return result;
}

function readTags(sentence) {
  const words = sentence.filter(({ raw }) => /^#\p{L}/u.test(raw));
  claim(words, 'tag');
  return words.map(({ raw }) => raw.slice(1));
}

/** The words that filled no field, without the small words left at the edges of each stretch. */
function notesOf(sentence) {
  const stretches = [[]];
  for (const word of sentence) {
    if (word.role) stretches.push([]);
    else stretches.at(-1).push(word);
  }
  const kept = stretches.flatMap((words) => {
    const isParticle = (index) =>
      words[index].text === 'out' && index > 0 && !FILLERS.has(words[index - 1].text);
    const telling = words.map(({ text }, index) => !FILLERS.has(text) || isParticle(index));
    return words.slice(telling.indexOf(true), telling.lastIndexOf(true) + 1);
  });
  return textOf(kept) || null;
}

/** Income or expense, where the wording says so without the help of a category. */
function statedKind(text) {
  const isRefund = CUES.refund.test(text) && !/\btax\b/.test(text);
  if (isRefund) return { kind: 'expense', isRefund };
  if (CUES.income.test(text)) return { kind: 'income', isRefund };
  return { kind: CUES.spending.test(text) || CUES.giving.test(text) ? 'expense' : null, isRefund };
}

function readPurpose(sentence, text, { categories }) {
  const stated = statedKind(text);
  const found = findCategory(sentence, categories, stated.kind);
  const unstatedKind = found.category ? kindOfCategory(found.category) : namesIncome(sentence) && 'income';
  const kind = stated.kind ?? (unstatedKind || 'expense');
  const isGiving = kind === 'expense' && CUES.giving.test(text);
  const category = isGiving && !found.category?.isGiving ? givingCategory(categories) : found.category;
  if (found.isName && category === found.category) claim(found.words, 'category');
  const purpose = { kind, categoryId: category?.id ?? null, isRefund: stated.isRefund, isGiving };
  return { purpose, categoryWords: found.words ?? [] };
}

/** The two ends of money given to `member`. */
function transferTo(member, mentions, { accounts }) {
  const to = accounts.find(({ id }) => id === member.accountId) ?? null;
  return { from: mentions.find(({ account }) => account !== to)?.account ?? null, to };
}

/**
 * Fills an entry form from a sentence such as "45 fuel from cash". What is not said is null, except that
 * `date` is today. `amount` is in `currency`: the one said, else the account's, else the context's.
 * Lending, borrowing and paying back give `loan: { direction, counterparty, isRepayment }` and no `kind`.
 * The context may list the `shops` in use, and the other `members` as `{ displayName, accountId }`.
 */
export function parseSentence(typed, context) {
  const household = householdOf(context);
  const sentence = wordsOf(typed?.length <= MAX_LENGTH ? typed : '');
  const tags = readTags(sentence);
  const [date, figure] = withNamesSetAside(
    sentence,
    [...household.allAccounts, ...household.categories],
    () => [readDate(sentence, context), readFigure(sentence, household)],
  );
  const text = sentence.map((word) => word.text).join(' ');
  const member = readMember(sentence, text, household);
  const shop = readShop(sentence, text, household);
  const loan = member ? null : readLoan(sentence, text, shop, household);
  const likelyCurrency = currencyOf(figure, household.currencies) ?? context.currency;
  const mentions = readAccounts(sentence, { ...household, currency: likelyCurrency });
  const { purpose, categoryWords } = readPurpose(sentence, text, household);

  const mayBeTransfer = purpose.kind === 'expense' && !purpose.isRefund && !loan;
  const hasPurpose = Boolean(purpose.categoryId || shop);
  const transfer = member
    ? transferTo(member, mentions, household)
    : mayBeTransfer &&
      readTransfer(sentence, text, { ...household, mentions, currency: likelyCurrency, hasPurpose });
  const isPurchase = purpose.kind === 'expense' && !transfer && !loan;
  const account = transfer
    ? transfer.from
    : (mentions.find(({ direction }) => direction) ?? mentions[0])?.account;
  const ownCurrency = (account ?? transfer?.to)?.currency ?? context.currency;
  const currency = currencyOf(figure, [ownCurrency, ...household.currencies]) ?? ownCurrency;

  return {
    ...purpose,
    shop: shop ?? (isPurchase ? readBareShop(sentence, categoryWords, household) : null),
    ...((transfer || loan) && { kind: loan ? null : 'transfer', categoryId: null, shop: null }),
    amount: amountOf(figure, currency, context.locale),
    currency,
    accountId: account?.id ?? null,
    toAccountId: transfer?.to?.id ?? null,
    date: date ?? context.today,
    notes: notesOf(sentence),
    tags,
    loan,
  };
}
