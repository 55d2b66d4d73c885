import { formatRange, givingCategoryIds, postingsOf, withChildren } from '@household-budget/entities';
import { PDF_ROW_LIMIT } from '../../shared/export/document.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { categoryLabel } from '../categories/labels.js';
import { NO_CATEGORY, wherePostings } from '../entries/filter.js';
import { requireWholeHistory } from '../sync/api.js';
import { loadReport } from './api.js';
import { DIMENSIONS } from './dimensions.js';
import { readEntryRows } from './entryPages.js';

export const FLOWS = { spent: 'Spending', earned: 'Income' };

const ENTRY_COLUMNS = [
  { label: 'Date', type: 'date' },
  ...['Category', 'Shop', 'Member', 'Account', 'Notes', 'Giving'].map((label) => ({ label })),
  { label: 'Amount', type: 'money' },
];

/** A row for each part of an entry that the report counts. */
function partsFor({ categoryIds = [] }, { categories, find }) {
  const [wanted, giving] = [withChildren(categoryIds, categories), givingCategoryIds(categories)];
  return (entry) =>
    postingsOf(entry)
      .filter(({ categoryId }) => wanted.length === 0 || wanted.includes(categoryId ?? NO_CATEGORY))
      .map(({ flow, date, categoryId, memberId, accountId, isGiving, minor, currency }) => [
        date,
        find(categoryId) && categoryLabel(find(categoryId), find),
        entry.shop,
        find(memberId)?.displayName,
        find(accountId)?.name,
        entry.notes,
        flow === 'spent' && (isGiving || giving.includes(categoryId)) ? 'Yes' : null,
        { minor, currency },
      ]);
}

function summaryOf(report, by) {
  const line = (title, currency, { minor, givingMinor }) => [
    title,
    givingMinor ? { minor: givingMinor, currency } : null,
    { minor, currency },
  ];
  return {
    heading: `By ${by}`,
    summary: true,
    columns: [
      { label: DIMENSIONS[by].name },
      { label: 'Of which giving', type: 'money' },
      { label: 'Amount', type: 'money' },
    ],
    rows: report.flatMap(({ currency, rows }) => rows.map((row) => line(row.title, currency, row))),
    totals: report.map((total) => line('Total', total.currency, total)),
  };
}

async function countParts(store, filter, categories) {
  const [where, ...params] = wherePostings(filter, categories);
  const [{ count }] = await store.select(`SELECT count(*) AS count FROM postings p WHERE ${where}`, params);
  return count;
}

/** A report with the entries behind it, for shared/export. `narrowedTo` names the filters in force. */
export async function reportDocument(store, { filter, by, narrowedTo = [], format, locale }, options) {
  requireWholeHistory(store);
  const directory = await loadDirectory(store);
  const summary = summaryOf(await loadReport(store, filter, by), by);
  const count = await countParts(store, filter, directory.categories);
  const fits = format !== 'pdf' || count + summary.rows.length <= PDF_ROW_LIMIT;
  const rows =
    fits && (await readEntryRows(store, filter, partsFor(filter, directory), { count, ...options }));
  return {
    title: `${FLOWS[filter.flow]} by ${by}`,
    subtitle: [formatRange(filter.from, filter.to, { locale }), ...narrowedTo].join(', '),
    notes: [
      `${directory.household.name}, as ${directory.me.displayName} sees it. Transfers and loans are left out.`,
      ...(fits ? [] : ['There are too many entries for a PDF. A spreadsheet or CSV lists them all.']),
    ],
    sections: [summary, ...(fits ? [{ heading: 'Entries', columns: ENTRY_COLUMNS, rows }] : [])],
  };
}
