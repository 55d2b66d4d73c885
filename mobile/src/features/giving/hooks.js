import {
  fromMinor,
  giftsByRecipient,
  givingCategoryIds,
  givingYearOf,
  isDay,
  isViewer,
  NO_KIND,
} from '@household-budget/entities';
import { useMemo } from 'react';
import { locale, today } from '../../shared/format.js';
import { useDirectory, usePersonal, useStoreQuery } from '../../shared/store/hooks.js';
import { accountsToRecordOn } from '../accounts/choices.js';
import { offeredCategories } from '../categories/labels.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { loadGifts, loadGivingYear, loadPledges } from './api.js';
import { rangeName } from './labels.js';

const TYPES = ['entry', 'category', 'account', 'household'];

export const useGifts = (filter = {}) =>
  useStoreQuery(['gifts', filter], TYPES, (store) => loadGifts(store, filter));

export const useGivingYear = (range) =>
  useStoreQuery(['giving year', range, today()], TYPES, (store) => loadGivingYear(store, range, today()));

export const usePledges = (which, options) =>
  useStoreQuery(
    ['pledges', which, today()],
    [...TYPES, 'pledge'],
    (store) => loadPledges(store, today(), which),
    options,
  );

export const usePledge = (id) => usePledges({ id }, { select: ([progress]) => progress ?? null });

/** Whether the others know of a recipient. A name from private gifts is not offered for what they will read. */
export const isKnownToAll = ({ gifts }) => gifts.some((gift) => !gift.isPrivate);

/** Named recipients as `{ key, name, gifts }`, the latest given to first. */
export function useRecipients() {
  const { data } = useGifts();
  return useMemo(() => giftsByRecipient(data ?? []).filter(({ key }) => key), [data]);
}

/** The range in a route's params, or else the current giving year. */
export function useGivingRange({ from, to } = {}) {
  const { givingYearStart } = useDirectory().household;
  return isDay(from) && isDay(to) && from <= to ? { from, to } : givingYearOf(today(), givingYearStart);
}

export function useRangeName() {
  const { household } = useDirectory();
  return (range) => rangeName(range, household, locale);
}

/** By currency, the amount up to which this person does not chase receipts. */
export const useReceiptThresholds = () => usePersonal('receiptThresholds', {});

/** The giving categories that are in use, and any of `chosenIds`. */
export function useGivingKinds(chosenIds = []) {
  const directory = useDirectory();
  const ids = [...givingCategoryIds(directory.categories), ...chosenIds];
  return offeredCategories(directory, 'expense', chosenIds).filter(({ id }) => ids.includes(id));
}

/** Only the giving part of the entry, without its date, giver or receipt. */
function repeatOf({ currency, minor, parts, inKind, recipient, recipientKey, deductible }) {
  const splits = parts.map((part) => ({
    categoryId: part.kindId === NO_KIND ? null : part.kindId,
    amount: fromMinor(Math.abs(part.minor), currency),
  }));
  const giving = { recipient: recipientKey ? recipient : null, deductible };
  return { currency, amount: fromMinor(Math.abs(minor), currency), splits, noCash: inKind, giving };
}

/** `record(entry)` and `again(gift)` open the entry form. Null for a viewer. */
export function useGive() {
  const directory = useDirectory();
  const openForm = useOpenEntryForm();
  const general = useGivingKinds().find(({ parentId }) => !parentId);
  if (isViewer(directory.me)) return null;

  const open = (title, entry) => openForm({ title, entry: { ...entry, isGiving: true } });
  return {
    record: ({ categoryId = general?.id, ...entry } = {}) => open('Record a gift', { ...entry, categoryId }),
    again(gift) {
      const alike = accountsToRecordOn(directory).filter(({ currency }) => currency === gift.currency);
      // An amount in one currency must not be saved as another.
      const unpriced = alike.length === 0 && { amount: null, splits: [], categoryId: general?.id };
      const accountId = alike.find(({ id }) => id === gift.accountId)?.id;
      open('Give again', { ...repeatOf(gift), accountId, ...unpriced });
    },
  };
}
