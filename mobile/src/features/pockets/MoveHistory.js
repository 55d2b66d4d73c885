import { mayChange, toBigMinor } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { day, dotted, money } from '../../shared/format.js';
import { including } from '../../shared/store/directory.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Gradually, Row } from '../../shared/ui/index.js';

const PAGE = 30;

function aboutMove({ entryId }, isWithdrawal) {
  if (isWithdrawal) return { icon: '↗️', title: entryId ? 'Moved to another account' : 'Withdrawn' };
  return entryId ? { icon: '💼', title: 'From income' } : { icon: '↙️', title: 'Added' };
}

/** A move that belongs to an income or a transfer leads there. Any other goes to `onEdit`. */
export function MoveHistory({ pocket, moves, currency, onEdit }) {
  const navigation = useNavigation();
  const [count, setCount] = useState(PAGE);
  const { me, find } = including(pocket, useDirectory());

  function rowOf(move) {
    const minor = toBigMinor(move.amount, currency);
    const isWithdrawal = minor < 0n;
    const edit = mayChange('pocketMove', move, me, find) && (() => onEdit({ saved: move, isWithdrawal }));
    return (
      <Row
        key={move.id}
        {...aboutMove(move, isWithdrawal)}
        subtitle={dotted(day(move.date), find(move.createdBy)?.displayName)}
        value={money(minor, currency, { sign: true })}
        valueTone={isWithdrawal ? undefined : 'positive'}
        onPress={move.entryId ? () => navigation.push('Entry', { id: move.entryId }) : edit}
      />
    );
  }

  return (
    <Card icon="🕘" title="History">
      <Gradually first={8}>{moves.slice(0, count).map(rowOf)}</Gradually>
      {moves.length > count && (
        <Button variant="link" label="Show more" onPress={() => setCount(count + PAGE)} />
      )}
    </Card>
  );
}
