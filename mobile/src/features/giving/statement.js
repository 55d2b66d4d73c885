import { formatDay, giftsByRecipient, givingTotals } from '@household-budget/entities';
import { loadDirectory } from '../../shared/store/directory.js';
import { memberName } from '../household/labels.js';
import { requireWholeHistory } from '../sync/api.js';
import { loadGifts } from './api.js';
import { datesOf, IN_KIND, kindsOf, rangeName } from './labels.js';

const GIFT_COLUMNS = [
  { label: 'Date', type: 'date' },
  ...['Given by', 'Kind', 'Deductible', 'Receipt', 'Reference'].map((label) => ({ label })),
];

const yesOrNo = (isSo) => (isSo ? 'Yes' : 'No');

/** A refund goes with the gift that it returns, which may have been marked since. */
async function withMarksOfRefunded(store, gifts) {
  const refunded = await store.getMany(gifts.map(({ refundOf }) => refundOf).filter(Boolean));
  const marks = new Map(refunded.map(({ id, giving }) => [id, Boolean(giving?.deductible)]));
  return gifts.map((gift) => ({ ...gift, deductible: marks.get(gift.refundOf) ?? gift.deductible }));
}

function sectionsOf(gifts, { household, find }) {
  const hasInKind = gifts.some(({ inKind }) => inKind);
  const labels = hasInKind ? ['Money given', IN_KIND] : ['Money given'];
  const amountColumns = labels.map((label) => ({ label, type: 'money' }));
  const amountsOf = ({ currency, minor, inKindMinor }) =>
    [{ currency, minor }, inKindMinor === 0 ? null : { currency, minor: inKindMinor }].slice(
      0,
      labels.length,
    );
  const totalsOf = (some) => givingTotals(some, household.baseCurrency);
  const summed = (label, some) => totalsOf(some).map((total) => [label, total.count, ...amountsOf(total)]);

  function rowOf(gift) {
    const { date, currency, minor, inKind, isRefund } = gift;
    const amounts = inKind ? [null, { currency, minor }] : [{ currency, minor }, null];
    return [
      date,
      memberName(gift.memberId, find),
      `${kindsOf(gift, find)}${isRefund ? ' (refund)' : ''}`,
      yesOrNo(gift.deductible),
      isRefund ? null : yesOrNo(gift.receiptReceived),
      gift.reference,
      ...amounts.slice(0, labels.length),
    ];
  }

  const recipients = giftsByRecipient(gifts).sort((a, b) => !a.key - !b.key || a.key.localeCompare(b.key));
  const blanks = GIFT_COLUMNS.slice(1).map(() => null);
  return [
    {
      heading: 'Summary',
      summary: true,
      columns: [{ label: 'Recipient' }, { label: 'Gifts', type: 'number' }, ...amountColumns],
      rows: recipients.flatMap((recipient) => summed(recipient.name, recipient.gifts)),
      totals: summed('Total', gifts),
    },
    ...recipients.map((recipient) => ({
      heading: recipient.name,
      columns: [...GIFT_COLUMNS, ...amountColumns],
      rows: recipient.gifts.map(rowOf).reverse(),
      totals: totalsOf(recipient.gifts).map((total) => ['Subtotal', ...blanks, ...amountsOf(total)]),
    })),
  ];
}

/** The statement as an export document. Gifts that only the reader sees need `withPrivate`. */
export async function givingStatement(store, choices) {
  requireWholeHistory(store);
  const { range, memberId, deductibleOnly, withPrivate, today, locale } = choices;
  const directory = await loadDirectory(store);
  const { me, household, find } = directory;
  const gifts = (await withMarksOfRefunded(store, await loadGifts(store, { ...range, memberId }))).filter(
    ({ isPrivate, deductible }) => (withPrivate || !isPrivate) && (deductible || !deductibleOnly),
  );
  if (gifts.length === 0) throw new Error('No gifts match these choices.');

  // The title is also the file's name, which is all that a CSV has to say what it holds.
  const scope = [deductibleOnly && 'deductible', withPrivate ? 'with private gifts' : 'shared accounts'];
  return {
    title: `Giving ${rangeName(range, household, locale)} (${scope.filter(Boolean).join(', ')})`,
    subtitle: memberId ? memberName(memberId, find) : household.name,
    notes: [
      `${deductibleOnly ? 'Gifts marked deductible' : 'All gifts'}, ${datesOf(range, locale)}.`,
      withPrivate
        ? `Includes gifts that only ${me.displayName} sees.`
        : 'Gifts from accounts that are not shared are left out.',
      `Made on ${formatDay(today, { locale })}. “Deductible” is the giver’s own mark, not tax advice.`,
    ],
    sectionLabel: 'Recipient',
    sections: sectionsOf(gifts, directory),
  };
}
