import { postingsOf } from '../entry/postings.js';
import { minorIn, toMinor } from '../money/amounts.js';
import { foldText } from '../text/index.js';

const NO_RECIPIENT = 'No recipient';

/** Stands for giving that has no category. */
export const NO_KIND = 'none';

function isGivingCategory(id, find) {
  const category = find(id);
  return Boolean(category?.isGiving || find(category?.parentId)?.isGiving);
}

export const hasGivingCategory = ({ splits = [] }, find) =>
  splits.some(({ categoryId }) => isGivingCategory(categoryId, find));

/** Whether any part of an entry is giving. It reads no amounts, so it also suits a form being typed. */
export const isGift = (entry, find) =>
  entry.kind === 'expense' && !entry.isCorrection && (entry.isGiving || hasGivingCategory(entry, find));

/** The giving in an entry that `isGift`: all of it when flagged, otherwise its giving splits. */
export function giftOf(entry, find) {
  const { id, date, currency, accountId, memberId, isRefund, refundOf, giving } = entry;
  const parts = postingsOf(entry)
    .filter(({ isGiving, categoryId }) => isGiving || isGivingCategory(categoryId, find))
    .map(({ categoryId, minor }) => ({ kindId: categoryId ?? NO_KIND, minor }));
  const name = giving?.recipient || entry.shop || '';
  return {
    id,
    date,
    currency,
    accountId,
    memberId,
    isRefund,
    refundOf,
    parts,
    minor: minorIn(parts),
    inKind: Boolean(entry.noCash),
    isPrivate: find(accountId)?.visibility !== 'shared',
    recipient: name || NO_RECIPIENT,
    recipientKey: foldText(name),
    deductible: Boolean(giving?.deductible),
    receiptReceived: Boolean(giving?.receiptReceived),
    reference: giving?.reference ?? null,
  };
}

/** Refunds lower the totals, but are not gifts. */
export const countGifts = (gifts) => gifts.filter(({ isRefund }) => !isRefund).length;

export const moneyGifts = (gifts) => gifts.filter(({ inKind }) => !inKind);

export const giftsWithin = (gifts, { from, to }) => gifts.filter(({ date }) => date >= from && date <= to);

/** Each gift cut down to its parts of these kinds. */
export const giftsOfKinds = (gifts, kindIds) =>
  gifts.flatMap((gift) => {
    const parts = gift.parts.filter(({ kindId }) => kindIds.includes(kindId));
    return parts.length > 0 ? { ...gift, parts, minor: minorIn(parts) } : [];
  });

/** Deductible gifts with no receipt that, less their refunds, are above their currency's threshold. */
export function missingReceipts(gifts, thresholds) {
  const refunds = gifts.filter(({ isRefund }) => isRefund);
  return gifts.filter(({ id, currency, minor, deductible, receiptReceived, isRefund }) => {
    if (!deductible || receiptReceived || isRefund) return false;
    const returned = minorIn(refunds.filter((back) => back.refundOf === id && back.currency === currency));
    return minor + returned > toMinor(thresholds[currency] ?? '0', currency);
  });
}
