// What saving an income sets aside. A `context` is `{ saved, rows, plans, pockets, writer, find }`: the
// entry as it was and the allocations that it has, if it is being edited, and what the writer sees.
import { toMinor } from '../money/amounts.js';
import {
  allocationRows,
  earmarkedByRows,
  partAllocations,
  sharesOfRows,
  totalOfRows,
  unmatchedTransfers,
} from './allocationRecords.js';
import { freeToSpend } from './earmarks.js';
import { plansFor, takesMoney } from './plans.js';
import { divideIncome, fixedRuleOf, rulesBehind } from './shares.js';

/** Besides a plan's id, an income can keep the allocations that it has, or have none. */
export const [KEEP_ALLOCATIONS, NO_ALLOCATIONS] = ['keep', 'none'];

const minorOf = ({ amount, currency }) => (amount ? toMinor(amount, currency) : 0);

/** The `choices` that an entry has, and the `choice` that holds. Only a new income takes a plan unasked. */
function choose(entry, wanted, editable, { saved, plans, find }) {
  const isIncome = entry.kind === 'income' && !entry.isCorrection;
  const kept = editable.length > 0 ? [{ id: KEEP_ALLOCATIONS }] : [];
  const choices = isIncome ? [...kept, ...plansFor(entry, plans, find)] : [];
  const byDefault = saved && kept.length === 0 ? undefined : choices[0];
  const choice =
    wanted === NO_ALLOCATIONS ? undefined : (choices.find(({ id }) => id === wanted) ?? byDefault);
  return { choices, choice };
}

function keptRules(income, editable, { saved, plans, find }) {
  const shares = sharesOfRows(editable, saved.currency);
  if (minorOf(income) === minorOf(saved)) return shares.map((share) => fixedRuleOf(share, saved.currency));
  return rulesBehind(shares, minorOf(saved), saved.currency, plansFor(saved, plans, find));
}

/** A plan's rules, less those whose target takes no money, which are `skipped`, and those already locked. */
function planRules(plan, income, locked, { writer, find }) {
  const isLocked = ({ targetId }) =>
    locked.some(({ record }) => [record.pocketId, record.budgetId].includes(targetId));
  const open = plan.rules.filter((rule) => !isLocked(rule));
  const rules = open.filter((rule) => takesMoney(rule, income.date, writer, find));
  return { rules, skipped: open.filter((rule) => !rules.includes(rule)) };
}

function problemOf(income, rows, { editable, locked }, { saved, pockets, find }) {
  const all = [...rows, ...locked];
  const budgeted = all.filter(({ type }) => type === 'budgetMove');
  const total = earmarkedByRows(all, income, find) + totalOfRows(budgeted, income.currency);
  if (rows.length > 0 && total > minorOf(income)) return { kind: 'exceeds', minor: total };

  const wasHere = saved?.kind === 'income' && saved.accountId === income.accountId;
  const more = earmarkedByRows(rows, income, find) - (wasHere ? earmarkedByRows(editable, saved, find) : 0);
  const gain = minorOf(income) - (wasHere ? minorOf(saved) : 0);
  const free = freeToSpend(find(income.accountId), pockets) + BigInt(gain - more);
  return more > 0 && free < 0n ? { kind: 'notFree', minor: -free } : null;
}

/**
 * Works out the allocations of `entry`, which may be half filled in, when the person `wanted` a plan's id,
 * one of the two constants, or nothing in particular.
 *
 * `rows` are to be saved with it and `dropped` deleted. All are saved again on every edit, so that when two
 * phones edit one income, the allocations of the edit that wins also win. `locked` ones are someone else's
 * to change, and stay. A `problem` is `{ kind, minor }`, and means that nothing may be saved.
 */
export function allocate(entry, wanted, context) {
  const { saved, writer, find } = context;
  const { locked, editable } = partAllocations(context.rows, writer, find);
  const { choices, choice } = choose(entry, wanted, editable, context);
  const none = {
    choices,
    choice,
    locked,
    shares: [],
    skipped: [],
    rows: [],
    dropped: editable,
    problem: null,
  };
  if (!choice) return none;

  const isKept = choice.id === KEEP_ALLOCATIONS;
  if (isKept && entry.currency !== saved.currency) return { ...none, problem: { kind: 'currency' } };
  const { rules, skipped = [] } = isKept
    ? { rules: keptRules(entry, editable, context) }
    : planRules(choice, entry, locked, context);

  const shares = divideIncome(minorOf(entry), entry.currency, rules);
  const unmatched = isKept ? unmatchedTransfers(editable, saved, find) : [];
  const rows = allocationRows(entry, shares, { existing: editable, unmatched, find });
  const dropped = editable.filter((old) => !rows.some(({ record }) => record.id === old.record.id));
  return {
    ...none,
    shares,
    skipped,
    rows,
    dropped,
    problem: problemOf(entry, rows, { editable, locked }, context),
  };
}
