import { balanceOf, cardFiguresOf, isDebt, isOpen } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { ACCOUNT_KINDS, accountIcon } from './labels.js';

const ordinalOf = (day) =>
  `${day}${(Math.floor(day / 10) !== 1 && ['', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;

function subtitleOf(account, { me, find }) {
  if (!isOpen(account, me)) return `Only ${find(account.ownerMemberId)?.displayName} sees the entries`;
  if (account.visibility === 'private') return 'Hidden from everyone else';
  if (account.dueDay) return `Due on the ${ordinalOf(account.dueDay)}`;
  const { label } = ACCOUNT_KINDS[account.type];
  return label === account.name ? undefined : label;
}

/** An account, or the card of a balance-only one, as a Row's props. */
export function describeAccount(account, directory) {
  const { name, type, currency } = account;
  const about = { icon: accountIcon(account), title: name, subtitle: subtitleOf(account, directory) };
  const { owed, available } = cardFiguresOf(account);
  const detail = type === 'card' && available !== null && `${money(available, currency)} available`;
  if (isDebt(type) && owed > 0n)
    return { ...about, value: `${money(owed, currency)} owed`, valueTone: 'negative', detail };
  return {
    ...about,
    value: money(balanceOf(account), currency),
    valueTone: owed > 0n ? 'negative' : undefined,
    detail,
  };
}
