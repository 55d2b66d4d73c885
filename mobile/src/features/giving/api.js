import {
  addMonths,
  foldText,
  giftOf,
  giftsOfKinds,
  giftsToward,
  minorIn,
  pledgeProgress,
  pledgeRange,
  pledgerOf,
  renewedDates,
  stepGivingYear,
  summarizeGiving,
} from '@household-budget/entities';
import { newId, put } from '../../shared/store/changes.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { sumEntries } from '../entries/api.js';
import { wherePostings } from '../entries/filter.js';

/** The entries that hold any giving, newest first. `filter` may have from, to, currency and memberId. */
export async function selectGiftEntries(store, filter, categories) {
  const [where, ...params] = wherePostings({ ...filter, givingOnly: true }, categories);
  const rows = await store.select(
    `SELECT body FROM records JOIN (
       SELECT DISTINCT day, updated_at, id FROM postings p WHERE ${where}
     ) USING (id) ORDER BY day DESC, updated_at DESC`,
    params,
  );
  return rows.map(({ body }) => JSON.parse(body));
}

async function selectGifts(store, filter, { categories, find }) {
  return (await selectGiftEntries(store, filter, categories)).map((entry) => giftOf(entry, find));
}

/**
 * Gifts by `from`, `to`, `currency`, `memberId`, `kindId`, `only` ('money' or 'inKind'), and `recipientOf`:
 * the id of any gift to that recipient, which keeps names out of web addresses.
 */
export async function loadGifts(store, { from, to, currency, memberId, kindId, only, recipientOf } = {}) {
  const directory = await loadDirectory(store);
  const example = recipientOf && (await store.get(recipientOf));
  if (recipientOf && example?.kind !== 'expense') return [];
  const key = example && giftOf(example, directory.find).recipientKey;
  const gifts = (await selectGifts(store, { from, to, currency, memberId }, directory)).filter(
    ({ inKind, recipientKey }) =>
      (!only || inKind === (only === 'inKind')) && (!example || recipientKey === key),
  );
  return kindId ? giftsOfKinds(gifts, [kindId]) : gifts;
}

/** The money given in a range, `whole` and `soFar` (up to `day`), in each currency. */
function sumGiven(store, range, day, categories) {
  const [where, ...params] = wherePostings({ ...range, flow: 'spent', givingOnly: true }, categories);
  return store.select(
    `SELECT currency, sum(minor) AS whole, sum(minor * (day <= ?)) AS soFar
     FROM postings p WHERE ${where} GROUP BY currency`,
    [day, ...params],
  );
}

const sumIncome = (store, filter) => sumEntries(store, { ...filter, flow: 'earned' });

/**
 * `summarizeGiving` for a range. Each total also has its `income`, and `before`: the money given a year
 * earlier, `whole` and `soFar` (up to this day of the year). A range of more than a year has no `before`.
 */
export async function loadGivingYear(store, range, today) {
  const directory = await loadDirectory(store);
  const { baseCurrency, givingYearStart } = directory.household;
  const earlier = stepGivingYear(range, -1, givingYearStart);
  const [gifts, incomes, earlierSums] = await Promise.all([
    selectGifts(store, range, directory),
    sumIncome(store, range),
    sumGiven(store, earlier, addMonths(today, -12), directory.categories),
  ]);

  return summarizeGiving(gifts, baseCurrency).map((total) => {
    const inCurrency = (items) => items.filter(({ currency }) => currency === total.currency);
    const { whole = 0, soFar = 0 } = inCurrency(earlierSums)[0] ?? {};
    return {
      ...total,
      income: minorIn(inCurrency(incomes)),
      before: earlier.to < range.from ? { range: earlier, whole, soFar } : null,
    };
  });
}

const isRenewalOf = (pledge, other) =>
  other.start === renewedDates(pledge).start &&
  other.visibility === pledge.visibility &&
  foldText(other.name) === foldText(pledge.name);

async function withProgress(store, pledge, { directory, pledges, today }) {
  const { accounts, categories } = directory;
  const filter = { ...pledgeRange(pledge), currency: pledge.currency, memberId: pledgerOf(pledge) };
  const incomeFilter = { ...filter, categoryIds: pledge.incomeCategoryIds };
  const incomeOn = async (accountIds) =>
    pledge.percent ? minorIn(await sumIncome(store, { ...incomeFilter, accountIds })) : 0;
  const gifts = giftsToward(pledge, await selectGifts(store, filter, directory), categories);
  const ownIds = accounts.filter(({ visibility }) => visibility !== 'shared').map(({ id }) => id);
  const income = await incomeOn([]);
  return {
    pledge,
    gifts,
    income,
    incomeFilter,
    privateIncome: ownIds.length > 0 ? await incomeOn(ownIds) : 0,
    isRenewed: pledges.some((other) => isRenewalOf(pledge, other)),
    ...pledgeProgress(pledge, { gifts, income, today }),
  };
}

/** Pledges with their progress, the latest first: all, the one with `id`, or those in use during `range`. */
export async function loadPledges(store, today, { id, range } = {}) {
  const [directory, pledges] = await Promise.all([loadDirectory(store), store.all('pledge')]);
  const wanted = pledges
    .filter((pledge) => !id || pledge.id === id)
    .filter(({ start, end, archived }) => !range || (!archived && start <= range.to && end >= range.from))
    .sort((a, b) => b.start.localeCompare(a.start) || a.name.localeCompare(b.name));
  return Promise.all(wanted.map((pledge) => withProgress(store, pledge, { directory, pledges, today })));
}

export async function renewPledge(store, pledge) {
  const renewed = { ...pledge, ...renewedDates(pledge), id: newId(), archived: false };
  await store.save([put('pledge', renewed)], { label: pledge.name });
  return renewed;
}

export async function markReceiptReceived(store, { id, recipient }, receiptReceived = true) {
  const entry = await store.get(id);
  if (!entry) throw new Error('This gift has been deleted.');
  const marked = { ...entry, giving: { ...entry.giving, receiptReceived } };
  await store.save([put('entry', marked)], { label: `Receipt from ${recipient}` });
}
