// Between an entry and the form's values, which hold amounts as typed.
import {
  foldText,
  fromMinor,
  isGift,
  multiply,
  parseDecimal,
  sum,
  toMinor,
} from '@household-budget/entities';
import { array, lazy, object, string } from 'yup';
import { locale } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { amountSchema, amountText, choiceRule, dateRule, readAmount } from '../../shared/ui/index.js';
import { conversionRules, conversionValues, readConversion } from '../rates/conversion.js';

const NO_GIVING = { recipient: '', deductible: false, receiptReceived: false, reference: '' };

const readTags = (text) => {
  const tags = text.split(/[,،、#]/).map((tag) => tag.trim());
  return [...new Map(tags.filter(Boolean).map((tag) => [foldText(tag), tag])).values()];
};

const readQuantity = (text) => (text.trim() ? parseDecimal(text, { locale }).value : '1');

const isBlankItem = ({ name, price }) => !name?.trim() && !price?.trim();

export const blankSplit = (categoryId = null) => ({ id: newId(), categoryId, amount: '' });

export const blankItem = () => ({ id: newId(), name: '', qty: '', price: '' });

/** `entry` is saved, or any part of a new one. */
export function valuesOf(entry, find) {
  const { splits = [], lineItems = [], tags = [] } = entry;
  const categoryId = entry.categoryId ?? splits[0]?.categoryId ?? null;
  return {
    id: entry.id ?? newId(),
    kind: entry.kind,
    amount: amountText(entry.amount),
    accountId: entry.accountId,
    toAccountId: entry.toAccountId ?? null,
    categoryId,
    splits:
      splits.length > 1
        ? splits.map((split) => ({ ...blankSplit(split.categoryId), amount: amountText(split.amount) }))
        : [],
    date: entry.date,
    shop: entry.shop ?? '',
    notes: entry.notes ?? '',
    tags: tags.join(', '),
    lineItems: lineItems.map(({ name, qty = '1', price }) => ({
      id: newId(),
      name,
      qty: qty === '1' ? '' : amountText(qty),
      price: amountText(price),
    })),
    memberId: entry.memberId,
    isRefund: Boolean(entry.isRefund),
    refundOf: entry.refundOf ?? null,
    isGiving: Boolean(entry.isGiving),
    noCash: Boolean(entry.noCash),
    giving: Object.fromEntries(
      Object.entries(NO_GIVING).map(([key, blank]) => [key, entry.giving?.[key] ?? blank]),
    ),
    ...conversionValues(entry, find(entry.toAccountId)?.currency),
  };
}

/** A part that is the only one left empty takes the rest. */
function readSplits({ id, splits, categoryId }, amount, currency) {
  if (splits.length === 0) return categoryId ? [{ id, categoryId, amount }] : [];
  const parts = splits.map((split) => ({ ...split, amount: readAmount(split.amount, currency) }));
  const rest = unsplitOf({ amount, splits: parts, currency });
  const blanks = splits.filter((split) => !split.amount?.trim());
  if (rest > 0 && blanks.length === 1)
    return parts.map((part) =>
      part.id === blanks[0].id ? { ...part, amount: fromMinor(rest, currency) } : part,
    );
  // Once the others make up the amount, a part that is empty or zero is simply not needed.
  const isComplete = Number(amount) > 0 && rest === 0;
  return isComplete ? parts.filter((part) => minorOf(part.amount, currency) !== 0) : parts;
}

const readItems = (lineItems, currency) =>
  lineItems
    .filter((item) => !isBlankItem(item))
    .map((item) => ({ ...item, qty: readQuantity(item.qty), price: readAmount(item.price, currency) }));

/** The entry that the values describe, on top of `base`. An amount that cannot be read yet is null. */
export function entryOf(values, base, find) {
  const { id, kind, accountId, date, notes, memberId } = values;
  const [isTransfer, isExpense] = [kind === 'transfer', kind === 'expense'];
  const { currency } = find(accountId) ?? base;
  const amount = readAmount(values.amount, currency);
  const toAccountId = isTransfer ? values.toAccountId : null;
  const [isRefund, isGiving] = [isExpense && values.isRefund, isExpense && values.isGiving];
  const splits = isTransfer ? [] : readSplits(values, amount, currency);
  const hasGivingDetails =
    isGift({ kind, isGiving, splits }, find) && Object.values(values.giving).some(Boolean);
  return {
    ...base,
    ...{ id, kind, accountId, toAccountId, currency, amount, date, notes, memberId, isRefund, isGiving },
    ...readConversion(values, currency, find(toAccountId)?.currency),
    splits,
    lineItems: isTransfer ? [] : readItems(values.lineItems, currency),
    shop: isTransfer ? null : values.shop,
    tags: readTags(values.tags),
    refundOf: isRefund ? values.refundOf : null,
    isCorrection: !isTransfer && base.isCorrection,
    noCash: isGiving && values.noCash,
    giving: hasGivingDetails ? values.giving : null,
  };
}

const minorOf = (amount, currency) => (amount ? toMinor(amount, currency) : 0);

/** What is left of the amount after its splits, in minor units. */
export const unsplitOf = ({ amount, splits, currency }) =>
  minorOf(amount, currency) - sum(splits.map((split) => minorOf(split.amount, currency)));

export const itemsTotalOf = ({ lineItems, currency }) =>
  sum(lineItems.map(({ price, qty }) => multiply(minorOf(price, currency), qty ?? '0')));

const itemRules = (currency) =>
  object({
    name: string().trim().required('Name the item.'),
    qty: string().test('qty', 'Enter a number above zero.', (text) => Number(readQuantity(text ?? '')) > 0),
    price: amountSchema(currency, { allowZero: true, allowNegative: true }),
  });

/** Checks only what is typed. The rules of an entry are the store's, which checks them on Save. */
export const schemaOf = (find) =>
  lazy((values) => {
    const { kind, accountId, toAccountId } = values;
    const [from, to] = [accountId, toAccountId].map((id) => find(id)?.currency);
    if (!from) return object({ accountId: choiceRule(find, 'Choose an account.') });
    const common = { amount: amountSchema(from), date: dateRule };
    if (kind !== 'transfer') {
      const parts = readSplits(values, readAmount(values.amount, from), from);
      const optional = parts.every(({ amount }) => amount);
      const allowZero = parts.length < values.splits.length;
      const splits = array(object({ amount: amountSchema(from, { optional, allowZero }) }));
      const lineItems = array(lazy((item) => (isBlankItem(item) ? object() : itemRules(from))));
      return object({ ...common, splits, lineItems });
    }
    const target = { toAccountId: string().required('Choose the account that the money goes to.') };
    return object({ ...common, ...target, ...(to && to !== from && conversionRules(to)) });
  });
