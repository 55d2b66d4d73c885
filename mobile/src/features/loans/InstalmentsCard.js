import { instalmentsOf } from '@household-budget/entities';
import { useState } from 'react';
import { money, plainDay } from '../../shared/format.js';
import { Card, Row, Text } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { describeDueDay } from '../due/describe.js';
import { FirstOf } from './FirstOf.js';

const MOST_OVERDUE_SHOWN = 3;

const indexesFrom = (start, end) => Array.from({ length: end - start }, (_, offset) => start + offset);

function outcomeOf(minor, forgiven, currency) {
  if (forgiven === 0) return 'Paid';
  if (forgiven === minor) return 'Forgiven';
  return `${money(minor - forgiven, currency)} paid, the rest forgiven`;
}

function InstalmentRow({ instalment: { day: dueDay, minor, left }, forgiven, currency, today }) {
  const common = { title: plainDay(dueDay), value: money(left || minor, currency) };
  if (left === 0)
    return <Row {...common} icon="✅" subtitle={outcomeOf(minor, forgiven, currency)} valueTone="muted" />;
  const { subtitle, subtitleTone } = describeDueDay(dueDay, today);
  return (
    <Row
      {...common}
      icon={dueDay < today ? '⚠️' : '⏳'}
      subtitle={subtitleTone ? subtitle : 'Due'}
      subtitleTone={subtitleTone}
      detail={left < minor && `left of ${money(minor, currency)}`}
    />
  );
}

/** What is overdue and what comes next, or on request every instalment. */
export function InstalmentsCard({ loan, history }) {
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const plan = instalmentsOf(loan);
  if (!plan) return null;

  const { count, paidCount } = plan;
  const overdueCount = Math.max(0, plan.before(today).count - paidCount);
  const start = Math.min(paidCount, count - 1);
  const end = Math.min(count, start + Math.min(overdueCount, MOST_OVERDUE_SHOWN) + 1);
  const toggle = {
    label: showsAll ? 'Show less' : `See all ${count}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Card
      icon="🗓️"
      title={loan.instalment ? 'Instalments' : 'Due date'}
      action={end - start < count && toggle}
    >
      <FirstOf items={showsAll ? indexesFrom(0, count) : indexesFrom(start, end)}>
        {(index) => (
          <InstalmentRow
            key={index}
            instalment={plan.at(index)}
            forgiven={plan.forgivenOf(index, history)}
            currency={loan.currency}
            today={today}
          />
        )}
      </FirstOf>
      {!showsAll && end < count && (
        <Text variant="caption" tone="muted">
          {`Then ${count - end} more, the last on ${plainDay(plan.at(count - 1).day)}`}
        </Text>
      )}
    </Card>
  );
}
