import { onlyAccountOfType } from './accounts.js';
import { CUES } from './vocabulary.js';

/** "Paid the card" and "card bill" send money to the card; "paid by card" takes it from there. */
function isDebtPaid({ start, end, type, direction }, sentence) {
  if (direction || !['card', 'loan'].includes(type)) return false;
  const before = sentence.slice(0, start).map(({ text }) => text);
  return CUES.payingOff.test(before.join(' ')) || CUES.bill.test(sentence[end]?.text ?? '');
}

/**
 * The two ends of a transfer as `{ from, to }`, or null if the sentence is about something else.
 * `hasPurpose` says that it names a category or a payee, so that "transferred the rent" stays spending.
 */
export function readTransfer(sentence, text, { mentions, accounts, currency, hasPurpose }) {
  const source = mentions.find(({ direction }) => direction === 'from');
  const debt = mentions.find((mention) => isDebtPaid(mention, sentence));
  const target = mentions.find(({ direction }) => direction === 'to') ?? debt;
  const others = mentions.filter((mention) => mention !== source && mention !== target);
  const usual = (type) => ({
    account: onlyAccountOfType(accounts, type, source?.account?.currency ?? currency),
  });
  const between = (from, to) => ({
    from: from?.account ?? null,
    to: (to?.account !== from?.account && to?.account) || null,
  });

  if (CUES.withdrawal.test(text) && !CUES.spending.test(text) && !/\btake out\b/.test(text)) {
    const cash = others.find(({ type }) => type === 'cash');
    return between(source ?? others.find((mention) => mention !== cash), target ?? cash ?? usual('cash'));
  }
  if (target && (source || others.length > 0)) return between(source ?? others[0], target);
  if (debt && CUES.bill.test(sentence[debt.end]?.text ?? '')) return between(null, debt);
  if (hasPurpose) return null;
  if (target) return between(null, target);
  if (CUES.saving.test(text)) return between(source, others[0] ?? usual('savings'));
  if (CUES.payingIn.test(text) && others.length > 0) {
    const isCashAlone = others.length === 1 && others[0].type === 'cash' && !source;
    return isCashAlone ? between(others[0]) : between(source ?? others.at(-2), others.at(-1));
  }
  if (CUES.moving.test(text)) return source ? between(source, others[0]) : between(others[0], others[1]);
  return null;
}
