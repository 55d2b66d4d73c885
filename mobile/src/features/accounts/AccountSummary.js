import { balanceOf, cardFiguresOf, isDebt, isOpen } from '@household-budget/entities';
import { dotted, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Figure, Figures, HeroCard, Notice, Stack } from '../../shared/ui/index.js';
import { ACCOUNT_KINDS, VISIBILITY_LEVELS } from './labels.js';

function CardFigures({ card }) {
  const { available } = cardFiguresOf(card);
  return (
    <Figures>
      {available !== null && (
        <Figure label="Available" value={money(available, card.currency)} tone="primary" />
      )}
      {card.statementDay && <Figure label="Statement day" value={String(card.statementDay)} />}
      {card.dueDay && <Figure label="Due day" value={String(card.dueDay)} />}
    </Figures>
  );
}

export function AccountSummary({ account }) {
  const { me, find } = useDirectory();
  const { type, currency, visibility, archived } = account;
  const balance = balanceOf(account);
  const isOwing = isDebt(type) && balance <= 0n;
  const { icon, label, meaning } = VISIBILITY_LEVELS[visibility];
  const owner = find(account.ownerMemberId)?.displayName;

  return (
    <Stack>
      <HeroCard
        label={isOwing ? 'Owed' : 'Balance'}
        value={money(isOwing ? -balance : balance, currency, { style: 'code' })}
        detail={dotted(ACCOUNT_KINDS[type].label, `${owner}’s`, archived && 'Archived')}
      />
      {type === 'card' && isOpen(account, me) && <CardFigures card={account} />}
      <Notice
        icon={icon}
      >{`${label}. ${isOpen(account, me) ? meaning : `Only ${owner} sees its entries.`}`}</Notice>
    </Stack>
  );
}
