import { toMinor } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { day, money } from '../../shared/format.js';
import { useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import { Card, Row, useActionSheet } from '../../shared/ui/index.js';
import { otherHalfOf } from './writes.js';

/** What was moved into and out of a period, by hand or by an income plan. */
export function BudgetMoves({ standing: { budget, moves }, mayManage }) {
  const navigation = useNavigation();
  const [store, showActions, deleteWithUndo] = [useStore(), useActionSheet(), useDelete()];
  if (moves.length === 0) return null;

  async function undo(move) {
    const halves = [move, await otherHalfOf(store, move)].filter(Boolean);
    await deleteWithUndo(
      'the move',
      halves.map((half) => ['budgetMove', half]),
    );
  }

  function actionOf(move, title) {
    if (move.entryId) return () => navigation.push('Entry', { id: move.entryId });
    const actions = [{ label: 'Delete this move', icon: '🗑️', danger: true, onPress: () => undo(move) }];
    return mayManage ? () => showActions({ title, actions }) : undefined;
  }

  return (
    <Card icon="🔀" title="Moved">
      {moves.map((move) => {
        const minor = toMinor(move.amount, budget.currency);
        const title = move.note ?? (move.entryId ? 'From an income' : `Moved ${minor > 0 ? 'in' : 'out'}`);
        return (
          <Row
            key={move.id}
            icon={move.entryId ? '💼' : '🔀'}
            title={title}
            subtitle={day(move.date)}
            value={money(minor, budget.currency, { sign: true })}
            valueTone={minor > 0 ? 'positive' : undefined}
            onPress={actionOf(move, title)}
          />
        );
      })}
    </Card>
  );
}
